import { once } from 'es-toolkit/function/once';
import englishNames from 'i18n-iso-countries/langs/en.json';
import japaneseNames from 'i18n-iso-countries/langs/ja.json';

import { buildSortKey } from '../../domain/searchText';

const getCodesByName = once(() => {
  const entries = [englishNames, japaneseNames].flatMap(({ countries }) =>
    Object.entries(countries),
  );
  return new Map(
    entries.flatMap(([code, names]) =>
      [code, names].flat().map((name) => [buildSortKey(name), code] as const),
    ),
  );
});

/** Returns the ISO 3166-1 alpha-2 code for an English or Japanese country name, or for the code. */
export function findCountryCode(name: string): string | undefined {
  return getCodesByName().get(buildSortKey(name));
}
