import { CountryListView } from './CountryListView.js';

export function CrisisCountryScreen({ navigation }) {
  return <CountryListView onClose={navigation.goBack} />;
}
