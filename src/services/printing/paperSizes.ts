/** Every length in the printing services is in millimetres, unless its name gives another unit. */
export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are measured from the top left corner of the page. */
export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** One typographic point. */
export const POINT = 25.4 / 72;

export const A4: Size = { width: 210, height: 297 };
export const LETTER: Size = { width: 215.9, height: 279.4 };

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getRegionPaperSize(regionCode: string): Size {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
