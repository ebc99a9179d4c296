import { colord } from 'colord';
import * as fc from 'fast-check';

import { darkColors, lightColors } from './colors';
import { deriveTint } from './tint';

const MIN_TEXT_CONTRAST = 4.5;

const channel = fc.integer({ min: 0, max: 255 });
const anyColor = fc
  .record({ r: channel, g: channel, b: channel })
  .map((rgb) => colord(rgb).toHex());

test('a tint of any colour is legible in both themes', () => {
  fc.assert(
    fc.property(anyColor, fc.boolean(), (color, isDark) => {
      const { text, fill } = deriveTint(color, isDark);

      expect(colord(text).contrast(fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each([
    ['secondaryText', 'background'],
    ['secondaryText', 'fill'],
    ['secondaryText', 'accentFill'],
    ['accent', 'accentFill'],
    ['onAccent', 'accent'],
    ['danger', 'dangerFill'],
    ['danger', 'accentFill'],
    ['success', 'surface'],
    ['inverseAccent', 'text'],
    ['background', 'danger'],
  ])('has legible %s on %s', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
