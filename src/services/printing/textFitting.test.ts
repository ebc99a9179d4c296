import * as fc from 'fast-check';

import { fitText } from './textFitting';
import { estimateWidthEm } from './textWidth';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };
const FRAME = { x: 0, y: 0, width: 60, maxHeight: 20, fontSize: 4 };

const textsArbitrary = fc.array(
  fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }),
    fc.string({ unit: fc.constantFrom(...'Wi -\n　様「」ア都1号'), maxLength: 200, size: 'max' }),
  ),
  { maxLength: 5 },
);

function fitTexts(texts, frame = FRAME) {
  return fitText(
    texts.map((text) => ({ text })),
    frame,
  );
}

test('fitting keeps every character, in order', () => {
  const joinCharacters = (texts) => texts.join('').replace(/\s/g, '');
  const property = fc.property(textsArbitrary, (texts) => {
    const { lines } = fitTexts(texts);

    expect(joinCharacters(lines.map((line) => line.text))).toBe(joinCharacters(texts));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('fitted text stays inside its frame', () => {
  const property = fc.property(textsArbitrary, (texts) => {
    for (const { text, fontSize, y, height } of fitTexts(texts).lines) {
      expect(estimateWidthEm(text) * fontSize).toBeLessThanOrEqual(FRAME.width + 1e-9);
      expect(y + height).toBeLessThanOrEqual(FRAME.maxHeight + 1e-9);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a slightly long line shrinks instead of wrapping', () => {
  const { lines } = fitTexts(['あ'.repeat(16)], { ...FRAME, minUnwrappedScale: 0.8 });

  expect(lines).toMatchObject([{ fontSize: expect.closeTo(60 / 16, 1) }]);
});

test.each([
  ['Upper Wharfedale Road', 10, ['Upper Wharfedale', 'Road']],
  ['Smith-Montgomery', 8, ['Smith-', 'Montgomery']],
  ['見本商事 商品企画部 御中', 10, ['見本商事', '商品企画部 御中']],
  ['東山ステーションタワー', 10, ['東山', 'ステーションタワー']],
  ['見本荘南棟1203号室', 8, ['見本荘南棟', '1203号室']],
  ['あいうえお、かき', 5, ['あいうえ', 'お、かき']],
  ['👍🏽👍🏽', 4.5, ['👍🏽', '👍🏽']],
])('%s breaks where a reader expects, at a width of %d em', (text, width, expectedLines) => {
  const { lines } = fitTexts([text], { x: 0, y: 0, width, fontSize: 1 });

  expect(lines.map((line) => line.text)).toEqual(expectedLines);
});
