import { useServices } from '../contexts/ServicesContext.js';
import { useSettings } from '../contexts/SettingsContext.js';
import { getCrisisCountry } from '../domain/crisis.js';

/** Returns the user's chosen country, or else the country of the device's region. */
export function useCrisisCountry() {
  const { locale } = useServices();
  const { settings } = useSettings();
  return getCrisisCountry(settings.crisisCountryCode ?? locale.getRegionCode());
}
