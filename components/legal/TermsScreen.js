import TERMS_PAGE from '../../content/legal/terms.json' with { type: 'json' };
import { LegalPage } from './LegalPage.js';

export function TermsScreen({ navigation }) {
  return <LegalPage page={TERMS_PAGE} onBack={navigation.goBack} />;
}
