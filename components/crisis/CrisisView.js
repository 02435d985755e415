import { StyleSheet } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { UNLISTED_COUNTRY_CODE } from '../../domain/crisis.js';
import { useCrisisCountry } from '../../hooks/useCrisisCountry.js';
import {
  Button,
  Heading,
  Icon,
  SIZES,
  Screen,
  ScreenHeader,
  Touchable,
  Typography,
} from '../ui/index.js';
import { CrisisContacts } from './CrisisContacts.js';

function formatCountryCaption({ code, name, hasArticle }) {
  if (code === UNLISTED_COUNTRY_CODE) {
    return 'Numbers for other countries';
  }
  return hasArticle ? `Numbers for the ${name}` : `Numbers for ${name}`;
}

/** Uses neither navigation nor the database, so that the SOS overlay can render it. */
export function CrisisView({ onClose, onCountryPress, onSafetyPlanPress }) {
  const country = useCrisisCountry();
  const { isCompact } = useViewport();
  const introduction = (
    <>
      <Heading>You don’t have to get through this alone.</Heading>
      <Typography color="textSecondary">
        If you might hurt yourself, or you just need a person right now, reach out, day or night.
      </Typography>
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={isCompact ? 'Get help now' : undefined} onClose={onClose} />}
      action={
        onSafetyPlanPress && (
          <Button variant="secondary" label="Open my safety plan" onPress={onSafetyPlanPress} />
        )
      }
    >
      {/* On a small screen the call buttons come first, so that they need no scrolling. */}
      {!isCompact && introduction}
      <CrisisContacts key={country.code} country={country} />
      {isCompact && introduction}
      <Touchable
        label="Change country"
        accessibilityHint={formatCountryCaption(country)}
        onPress={onCountryPress}
        style={styles.countryRow}
      >
        <Icon name="globe" size={17} />
        <Typography variant="secondary" color="textPrimary" style={styles.countryName}>
          {formatCountryCaption(country)}
        </Typography>
        <Typography variant="secondaryStrong" style={styles.link}>
          Change
        </Typography>
      </Touchable>
      <Typography variant="secondary">
        Stillpaw is not a medical device and does not replace professional care.
      </Typography>
    </Screen>
  );
}

const styles = StyleSheet.create({
  countryRow: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -10,
  },
  countryName: { flex: 1 },
  link: { textDecorationLine: 'underline' },
});
