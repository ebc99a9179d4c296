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

describe.each(['en', 'ja'])('in %s', (language) => {
  const countryCodes = listCountryCodes();

  test('every listed country has a name', () => {
    const unnamedCodes = countryCodes.filter((code) => getCountryName(code, language) === code);

    expect(unnamedCodes).toEqual([]);
  });

  test('no two countries have the same name', () => {
    const names = countryCodes.map((code) => getCountryName(code, language));

    expect(new Set(names).size).toBe(countryCodes.length);
  });
});

test.each(['ZZ', ''])('the unassigned code "%s" is its own name', (countryCode) => {
  expect(getCountryName(countryCode, 'en')).toBe(countryCode);
});

test.each(['UK', 'Great Britain', '英国'])('%s is an alias of GB', (alias) => {
  expect(listCountryAliases('GB')).toContain(alias);
});
