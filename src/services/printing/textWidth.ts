/**
 * Text widths without a font engine. Each character has an upper bound of its width in the
 * sans-serif fonts that print it, so text that fits by this estimate also fits on paper.
 */
const WIDTH_CLASSES: [widthEm: number, characters: string][] = [
  [0.31, " \u00a0\u202f.,:;'’‘!·iIjl"],
  [0.4, 'frt|()[]/\\'],
  [0.51, '-*"“”{}'],
  [0.59, 'aceksvxyzJ?_`^'],
  [0.62, 'bdghnopquFL'],
  [0.68, '0123456789BEPSTZ#$&+<=>~£¥€−'],
  [0.73, 'ACDKRVXY'],
  [0.78, 'GHNOQU'],
  [0.9, 'mw'],
  [1.02, 'MW@%'],
];

const CHARACTER_WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

const FULL_WIDTH_EM = 1;
const PICTOGRAPH_WIDTH_EM = 1.4;
const BOLD_WIDTH_FACTOR = 1.08;

/** Symbols, dingbats, and the supplementary planes, which hold emoji. */
const PICTOGRAPH = /[\u2100-\u2bff\u{10000}-\u{10ffff}]/u;

/** Returns the width of `text` as a multiple of its font size. */
export function estimateWidthEm(text: string, isBold = false): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS_EM.get(character) ?? estimateUnlistedWidthEm(character);
  }
  return isBold ? widthEm * BOLD_WIDTH_FACTOR : widthEm;
}

function estimateUnlistedWidthEm(character: string): number {
  if (PICTOGRAPH.test(character)) return PICTOGRAPH_WIDTH_EM;
  const unaccentedCharacter = character.normalize('NFD').charAt(0);
  return CHARACTER_WIDTHS_EM.get(unaccentedCharacter) ?? FULL_WIDTH_EM;
}
