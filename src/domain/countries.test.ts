import { getCountryName, listCountryAliases, listCountryCodes } from './countries';

test.each([
  ['US', 'en', 'United States'],
  ['TW', 'en', 'Taiwan'],
  ['DE', 'en', 'Germany'],
  ['KR', 'ja', '韓国'],
  ['JP', 'ja', '日本'],
])('%s in %s is %s', (countryCode, language, expectedName) => {
  expect(getCountryName(countryCode, language)).toBe(expectedName);
});

test.each(['en', 'ja'])('every listed country has a name of its own in %s', (language) => {
  const countryCodes = listCountryCodes();

  const names = countryCodes.map((countryCode) => getCountryName(countryCode, language));

  expect(new Set([...names, ...countryCodes]).size).toBe(2 * countryCodes.length);
});

test.each(['ZZ', ''])('the unassigned code "%s" is its own name', (countryCode) => {
  expect(getCountryName(countryCode, 'en')).toBe(countryCode);
});

test.each(['UK', 'Great Britain', '英国'])('%s is an alias of GB', (alias) => {
  expect(listCountryAliases('GB')).toContain(alias);
});
