import { useSettings } from '../../contexts/SettingsContext.js';
import { CRISIS_COUNTRIES } from '../../domain/crisis.js';
import { useCrisisCountry } from '../../hooks/useCrisisCountry.js';
import { ListGroup, ListRow, Screen, ScreenHeader, SelectionMark } from '../ui/index.js';

export function CountryListView({ onClose }) {
  const { updateSettings } = useSettings();
  const selectedCountry = useCrisisCountry();

  function selectCountry(crisisCountryCode) {
    updateSettings({ crisisCountryCode });
    onClose();
  }

  return (
    <Screen header={<ScreenHeader title="Where are you?" onBack={onClose} />}>
      <ListGroup role="radiogroup" aria-label="Country">
        {CRISIS_COUNTRIES.map((country) => (
          <ListRow
            key={country.code}
            role="radio"
            aria-checked={country === selectedCountry}
            title={country.name}
            trailing={<SelectionMark isSelected={country === selectedCountry} />}
            onPress={() => selectCountry(country.code)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
