/**
 * Matches text that a spreadsheet would run as a formula. The writer puts an apostrophe before it.
 * Such text with leading apostrophes matches too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
