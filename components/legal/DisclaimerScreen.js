import DISCLAIMER_PAGE from '../../content/legal/disclaimer.json' with { type: 'json' };
import { Button } from '../ui/index.js';
import { LegalPage } from './LegalPage.js';

export function DisclaimerScreen({ navigation }) {
  return (
    <LegalPage
      page={DISCLAIMER_PAGE}
      onBack={navigation.goBack}
      action={
        <Button
          variant="secondary"
          icon="phone"
          label="Get help now"
          onPress={() => navigation.navigate('Crisis')}
        />
      }
    />
  );
}
