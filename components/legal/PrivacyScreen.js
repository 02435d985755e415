import PRIVACY_PAGE from '../../content/legal/privacy.json' with { type: 'json' };
import { LegalPage } from './LegalPage.js';

export function PrivacyScreen({ navigation }) {
  return <LegalPage page={PRIVACY_PAGE} onBack={navigation.goBack} />;
}
