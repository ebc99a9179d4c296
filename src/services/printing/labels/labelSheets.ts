import { A4, LETTER, POINT, type Rectangle, type Size } from '../paperSizes';

export const LABEL_SHEET_IDS = [
  'single',
  'aOne72212',
  'averyL7164',
  'averyL7163',
  'avery5160',
  'avery5163',
] as const;

export type LabelSheetId = (typeof LABEL_SHEET_IDS)[number];

export interface LabelSheet {
  /** The maker and number on the package; `null` for the single label. */
  productName: string | null;
  paperName: 'A4' | 'Letter' | '4 × 6 in';
  paperSize: Size;
  columnCount: number;
  rowCount: number;
  firstLabel: Rectangle;
  /** The distance from one label's corner to the next one's. */
  pitch: Size;
  /** The blank border inside each label. */
  padding: number;
  /** The font size of an address that fits without shrinking. */
  fontSize: number;
  canHoldSender: boolean;
}

const SINGLE_LABEL: Size = { width: 101.6, height: 152.4 };

export const LABEL_SHEETS: Record<LabelSheetId, LabelSheet> = {
  single: {
    productName: null,
    paperName: '4 × 6 in',
    paperSize: SINGLE_LABEL,
    columnCount: 1,
    rowCount: 1,
    firstLabel: { x: 0, y: 0, ...SINGLE_LABEL },
    pitch: SINGLE_LABEL,
    padding: 9,
    fontSize: 17 * POINT,
    canHoldSender: true,
  },
  aOne72212: {
    productName: 'A-one 72212',
    paperName: 'A4',
    paperSize: A4,
    columnCount: 2,
    rowCount: 6,
    firstLabel: { x: 18.6, y: 21.2, width: 86.4, height: 42.3 },
    pitch: { width: 86.4, height: 42.3 },
    padding: 4.5,
    fontSize: 11.5 * POINT,
    canHoldSender: true,
  },
  averyL7164: {
    productName: 'Avery L7164',
    paperName: 'A4',
    paperSize: A4,
    columnCount: 3,
    rowCount: 4,
    firstLabel: { x: 7.21, y: 4.57, width: 63.5, height: 72 },
    pitch: { width: 66.04, height: 72 },
    padding: 4.5,
    fontSize: 11.5 * POINT,
    canHoldSender: true,
  },
  averyL7163: {
    productName: 'Avery L7163',
    paperName: 'A4',
    paperSize: A4,
    columnCount: 2,
    rowCount: 7,
    firstLabel: { x: 4.67, y: 15.15, width: 99.06, height: 38.1 },
    pitch: { width: 101.6, height: 38.1 },
    padding: 4,
    fontSize: 11.5 * POINT,
    canHoldSender: true,
  },
  avery5160: {
    productName: 'Avery 5160',
    paperName: 'Letter',
    paperSize: LETTER,
    columnCount: 3,
    rowCount: 10,
    firstLabel: { x: 4.78, y: 12.7, width: 66.68, height: 25.4 },
    pitch: { width: 69.85, height: 25.4 },
    padding: 2.5,
    fontSize: 10 * POINT,
    canHoldSender: false,
  },
  avery5163: {
    productName: 'Avery 5163',
    paperName: 'Letter',
    paperSize: LETTER,
    columnCount: 2,
    rowCount: 5,
    firstLabel: { x: 3.96, y: 12.7, width: 101.6, height: 50.8 },
    pitch: { width: 106.36, height: 50.8 },
    padding: 5,
    fontSize: 13 * POINT,
    canHoldSender: true,
  },
};

export function countSheetLabels(sheet: LabelSheet): number {
  return sheet.columnCount * sheet.rowCount;
}

/** `labelIndex` counts across each row, then down the sheet. */
export function getLabelRectangle(sheet: LabelSheet, labelIndex: number): Rectangle {
  const { firstLabel, pitch, columnCount } = sheet;
  return {
    ...firstLabel,
    x: firstLabel.x + (labelIndex % columnCount) * pitch.width,
    y: firstLabel.y + Math.floor(labelIndex / columnCount) * pitch.height,
  };
}
