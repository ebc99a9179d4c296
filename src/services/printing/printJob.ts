/**
 * Turns laid-out pages into HTML. Each page is one SVG drawing as wide as the paper, so its
 * geometry does not depend on the engine: WebKit scales CSS millimetres when it prints, ignores
 * `@page` margins, and does not repeat table headers.
 */
import { round } from 'es-toolkit/math/round';
import { escape } from 'es-toolkit/string/escape';

import type { Language } from '../../platform/deviceLocale';
import type { Printer, PrintJob } from '../../platform/printer';
import type { PopoverAnchor, Sharing } from '../../platform/sharing';
import { POINT, type Rectangle, type Size } from './paperSizes';
import type { TextLine } from './textFitting';

export interface Box extends Rectangle {
  fill?: string;
  stroke?: string;
  cornerRadius?: number;
}

/** Later shapes cover earlier ones. */
export type Shape = Box | TextLine;

interface PrintContent {
  /** Names the document and its file. */
  title: string;
  language: Language;
  paperSize: Size;
  pages: readonly (readonly Shape[])[];
}

export const RULE_THICKNESS = 0.2;

/** A drawing as tall as the paper can overflow it by a rounding error, and add a blank page. */
const PAGE_HEIGHT_REDUCTION = 1.5;

/** SVG user units per millimetre. Engines round the glyph positions of very small font sizes. */
const UNITS_PER_MILLIMETRE = 10;

/** The distance from the middle of a line to its baseline. */
const BASELINE_OFFSET_EM = 0.36;

/** File systems allow 255 bytes, and a code point takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

const STYLES = `
  html, body { margin: 0; }
  body { font-family: 'Helvetica Neue', Inter, Roboto, Arial, 'Hiragino Sans', 'Noto Sans CJK JP', sans-serif; }
  svg { display: block; width: 100%; height: auto; break-inside: avoid; text-rendering: geometricPrecision; }
  svg + svg { break-before: page; }
  @media screen {
    body { max-width: 800px; margin: 0 auto; padding: 16px 16px 0; }
    svg { margin-bottom: 16px; background: #fff; box-shadow: 0 1px 8px rgba(0, 0, 0, 0.16); }
  }`;

export function createPrintJob({ title, language, paperSize, pages }: PrintContent): PrintJob {
  const width = Math.round(paperSize.width / POINT);
  const height = Math.round(paperSize.height / POINT);
  const html = `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escape(title)}</title>
<style>@page { size: ${width}pt ${height}pt; margin: 0; }${STYLES}</style>
</head>
<body>${pages.map((shapes) => renderPage(shapes, paperSize)).join('')}</body>
</html>`;
  return { html, pageSize: { width, height }, fileName: toFileName(title) };
}

export async function sharePdf(
  { printer, sharing }: { printer: Printer; sharing: Sharing },
  job: PrintJob,
  anchor: PopoverAnchor,
): Promise<void> {
  const uri = await printer.createPdf(job);
  await sharing.shareFile({ uri, mimeType: 'application/pdf' }, anchor);
}

/** Replaces the characters that a file system or a file URI reserves. */
function toFileName(title: string): string {
  const safeTitle = title.replace(/[\\/:*?"<>|#%\p{Cc}]+/gu, '-');
  return `${[...safeTitle].slice(0, MAX_FILE_NAME_LENGTH).join('').trim()}.pdf`;
}

function renderPage(shapes: readonly Shape[], paperSize: Size): string {
  const width = toUnits(paperSize.width);
  const height = toUnits(paperSize.height - PAGE_HEIGHT_REDUCTION);
  const content = shapes.map((shape) => ('text' in shape ? renderText(shape) : renderBox(shape)));
  return `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content.join('')}</svg>`;
}

function renderText({ text, x, y, height, fontSize, isBold, anchor, color }: TextLine): string {
  const baseline = y + height / 2 + fontSize * BASELINE_OFFSET_EM;
  const position = `x="${toUnits(x)}" y="${toUnits(baseline)}" text-anchor="${anchor}"`;
  const font = `font-size="${toUnits(fontSize)}" font-weight="${isBold ? 600 : 400}"`;
  return `<text ${position} ${font} fill="${color}">${escape(text)}</text>`;
}

function renderBox({ fill = 'none', stroke = 'none', cornerRadius = 0, ...box }: Box): string {
  const position = `x="${toUnits(box.x)}" y="${toUnits(box.y)}" rx="${toUnits(cornerRadius)}"`;
  const size = `width="${toUnits(box.width)}" height="${toUnits(box.height)}"`;
  const paint = `fill="${fill}" stroke="${stroke}" stroke-width="${toUnits(RULE_THICKNESS)}"`;
  return `<rect ${position} ${size} ${paint}/>`;
}

function toUnits(length: number): number {
  return round(length * UNITS_PER_MILLIMETRE, 2);
}
