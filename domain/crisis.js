import COUNTRIES from '../content/crisisCountries.json' with { type: 'json' };

export const CRISIS_COUNTRIES = COUNTRIES;

export const UNLISTED_COUNTRY_CODE = 'elsewhere';

const findCountry = (countryCode) => COUNTRIES.find(({ code }) => code === countryCode);

/** An unlisted country gets the general row. Only a null countryCode gets the US row by default. */
export function getCrisisCountry(countryCode) {
  return findCountry(countryCode ?? 'US') ?? findCountry(UNLISTED_COUNTRY_CODE);
}
