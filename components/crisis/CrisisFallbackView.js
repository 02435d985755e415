import { UNLISTED_COUNTRY_CODE, getCrisisCountry } from '../../domain/crisis.js';
import { Screen, ScreenHeader, Typography } from '../ui/index.js';
import { CrisisContacts } from './CrisisContacts.js';

/** Replaces a crashed crisis view with the contacts that need no region, setting or database. */
export function CrisisFallbackView({ onClose }) {
  return (
    <Screen header={<ScreenHeader title="Get help now" onClose={onClose} />}>
      <Typography color="textSecondary">That didn’t load, but help is still here.</Typography>
      <CrisisContacts country={getCrisisCountry(UNLISTED_COUNTRY_CODE)} />
    </Screen>
  );
}
