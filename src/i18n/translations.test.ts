import { flattenObject } from 'es-toolkit/object';

import { english } from './english';
import { japanese } from './japanese';

function listPlaceholders(text: string) {
  return [...new Set(text.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
}

test('each Japanese text has the placeholders of its English text', () => {
  const englishTexts = flattenObject(english);

  const mismatchedKeys = Object.entries(flattenObject(japanese))
    .filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !== String(listPlaceholders(englishTexts[key])),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});
