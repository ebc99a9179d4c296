import { sumBy } from 'es-toolkit/math/sumBy';

import { estimateWidthEm } from './textWidth';

export interface Paragraph {
  text: string;
  isBold?: boolean;
  /** The font size relative to the other paragraphs; 1 by default. */
  scale?: number;
  color?: string;
}

/** One line of text, centred vertically between `y` and `y + height`. It never wraps. */
export interface TextLine {
  text: string;
  /** The position of the line's left edge, centre or right edge, according to `anchor`. */
  x: number;
  y: number;
  height: number;
  fontSize: number;
  isBold: boolean;
  anchor: 'start' | 'middle' | 'end';
  color: string;
}

export interface TextFrame {
  x: number;
  y: number;
  width: number;
  /** Unlimited by default. */
  maxHeight?: number;
  /** The font size of text that fits without shrinking. */
  fontSize: number;
  anchor?: TextLine['anchor'];
  /** The line height as a multiple of the font size. */
  leading?: number;
  /** How far the text may shrink to avoid wrapping; 1, not at all, by default. */
  minUnwrappedScale?: number;
}

export interface FittedText {
  lines: TextLine[];
  height: number;
}

export const TEXT_COLOR = '#1C1B1A';

const DEFAULT_LEADING = 1.4;
const SHRINK_STEP = 0.95;
const ANCHOR_POSITIONS = { start: 0, middle: 0.5, end: 1 };

/** The parts that a line can break between, from the best kind of break to the last resort. */
const BREAK_PATTERNS = [
  // Text up to a space. An honorific stays with the name.
  /[^ \u3000]+(?: (?:様|御中))?[ \u3000]*/gu,
  // A katakana word, a house number, a Latin word or one other character, with the marks that
  // must not end or start a line.
  /[（「『【]*(?:[ァ-ヺー]+|[\d０-９-]+(?:丁目|番地?|号室?|階)|[^\s\u3000-\u9fff\uff00-\uffef]+|.)[、。，．・ー々ゃゅょっ）」』】！？\p{M}]*(?: (?:様|御中))?\s*/gu,
  // Text up to a hyphen.
  /[^-]+-*|-+/gu,
  // One character with its combining marks, skin tone and joined emoji.
  /.(?:[\p{M}\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu,
];

/** Lays `paragraphs` out inside `frame`, wrapping and shrinking as far as needed to keep all text. */
export function fitText(paragraphs: readonly Paragraph[], frame: TextFrame): FittedText {
  const { maxHeight = Infinity, minUnwrappedScale = 1 } = frame;
  const widthsEm = paragraphs.map(
    ({ text, isBold, scale = 1 }) => estimateWidthEm(text, isBold) * scale,
  );
  // Slightly below the exact quotient, so that rounding cannot wrap the widest paragraph.
  const unwrappedFontSize = (0.999 * frame.width) / Math.max(0, ...widthsEm);

  let fontSize = Math.min(
    frame.fontSize,
    Math.max(unwrappedFontSize, frame.fontSize * minUnwrappedScale),
  );
  let fittedText = layOutParagraphs(paragraphs, { ...frame, fontSize });
  while (fittedText.height > maxHeight) {
    fontSize *= SHRINK_STEP;
    fittedText = layOutParagraphs(paragraphs, { ...frame, fontSize });
  }
  return fittedText;
}

function layOutParagraphs(paragraphs: readonly Paragraph[], frame: TextFrame): FittedText {
  const { anchor = 'start', leading = DEFAULT_LEADING } = frame;
  const x = frame.x + frame.width * ANCHOR_POSITIONS[anchor];
  const lines: TextLine[] = [];
  let y = frame.y;
  for (const { text, isBold = false, scale = 1, color = TEXT_COLOR } of paragraphs) {
    const fontSize = frame.fontSize * scale;
    const height = fontSize * leading;
    for (const lineText of wrapText(text, frame.width / fontSize, isBold)) {
      lines.push({ text: lineText, x, y, height, fontSize, isBold, anchor, color });
      y += height;
    }
  }
  return { lines, height: sumBy(lines, (line) => line.height) };
}

function wrapText(text: string, maxWidthEm: number, isBold: boolean): string[] {
  const isFitting = (part: string): boolean =>
    estimateWidthEm(part.trimEnd(), isBold) <= maxWidthEm;

  let parts = [text.replace(/[^\S\u00a0\u202f\u3000]+/g, ' ').trim()];
  for (const pattern of BREAK_PATTERNS) {
    if (parts.every(isFitting)) break;
    parts = parts.flatMap((part) => (isFitting(part) ? part : (part.match(pattern) ?? [])));
  }

  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;
  for (const part of parts) {
    if (line !== '' && lineWidthEm + estimateWidthEm(part.trimEnd(), isBold) > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += part;
    lineWidthEm += estimateWidthEm(part, isBold);
  }
  return [...lines, line.trimEnd()];
}
