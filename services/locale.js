import { getLocales } from 'expo-localization';

export const locale = {
  /** Returns an ISO 3166-1 code, or null when the device reports none. */
  getRegionCode: () => getLocales()[0].regionCode,
};
