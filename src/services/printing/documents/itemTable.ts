import { sum } from 'es-toolkit/math/sum';

import { TEXT_COLOR } from '../textFitting';
import { estimateWidthEm } from '../textWidth';
import {
  alignBlocks,
  BODY_FONT_SIZE,
  CAPTION_FONT_SIZE,
  createGap,
  createRule,
  createTextBlock,
  FILL_COLOR,
  frameBlock,
  getLeftColumn,
  getRightColumn,
  insetColumn,
  padBlock,
  RULE_COLOR,
  SECONDARY_COLOR,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import type { DocumentContent, Field } from './documentContent';

export interface ItemTable {
  header: Block;
  rows: Block[];
  totals: Block[];
}

const CELL_PADDING = 1.8;
const COLUMN_GAP = 6;
const MIN_NUMBER_WIDTH = 18;
const TOTALS_WIDTH = 98;

/** Japanese tables are ruled grids, whose text is inset. English ones have horizontal rules only. */
const GRID_INSET = 3;

export function layOutItemTable(content: DocumentContent, body: Column): ItemTable {
  const isGrid = content.language === 'ja';
  const textColumn = insetColumn(body, isGrid ? GRID_INSET : 0);
  const columns = calculateColumns(content.rows, textColumn);

  const drawBorders = (row: Block, ruleColor: string): Block =>
    isGrid ? drawGrid(row, columns) : stackBlocks([row, createRule(body, ruleColor)]);
  const header = layOutCells(content.columnTitles, columns, true);
  return {
    header: drawBorders(
      isGrid ? frameBlock(header, { ...body, fill: FILL_COLOR }) : header,
      TEXT_COLOR,
    ),
    rows: content.rows.map((cells) => drawBorders(layOutCells(cells, columns, false), RULE_COLOR)),
    totals: layOutTotals(content.totals, getRightColumn(body, TOTALS_WIDTH), isGrid),
  };
}

/** Each number column is as wide as its widest value, and the item name takes the rest. */
function calculateColumns(rows: readonly string[][], { x, width }: Column): Column[] {
  const numberWidths = (rows[0] ?? []).slice(1).map((_cell, index) => {
    const widthsEm = rows.map((cells) => estimateWidthEm(cells[index + 1] ?? ''));
    return Math.max(MIN_NUMBER_WIDTH, Math.ceil(Math.max(...widthsEm) * BODY_FONT_SIZE));
  });
  const widths = [width - sum(numberWidths) - COLUMN_GAP * numberWidths.length, ...numberWidths];
  return widths.map((columnWidth, index) => ({
    x: x + sum(widths.slice(0, index)) + COLUMN_GAP * index,
    width: columnWidth,
  }));
}

function layOutCells(cells: readonly string[], columns: Column[], isHeader: boolean): Block {
  const cellBlocks = columns.map((column, index) =>
    createTextBlock(
      [{ text: cells[index] ?? '', color: isHeader ? SECONDARY_COLOR : TEXT_COLOR }],
      column,
      {
        anchor: index === 0 ? 'start' : 'end',
        fontSize: isHeader ? CAPTION_FONT_SIZE : BODY_FONT_SIZE,
      },
    ),
  );
  return padBlock(alignBlocks(cellBlocks), CELL_PADDING);
}

function drawGrid(row: Block, columns: readonly Column[]): Block {
  const cellBorders = columns.map((column) =>
    frameBlock(createGap(row.height), { ...insetColumn(column, -GRID_INSET), stroke: RULE_COLOR }),
  );
  return alignBlocks([row, ...cellBorders]);
}

function layOutTotals(totals: readonly Field[], column: Column, isGrid: boolean): Block[] {
  const textColumn = insetColumn(column, isGrid ? GRID_INSET : 0);
  const valueWidthsEm = totals.map(({ value }) => estimateWidthEm(value, true));
  const valueWidth = Math.ceil(Math.max(0, ...valueWidthsEm) * BODY_FONT_SIZE);
  const labelColumn = getLeftColumn(textColumn, textColumn.width - valueWidth - 2);
  const valueColumn = getRightColumn(textColumn, valueWidth);

  return totals.map(({ label, value, isEmphasized: isBold = false }, index) => {
    const labelParagraph = { text: label, isBold, color: isBold ? TEXT_COLOR : SECONDARY_COLOR };
    const text = alignBlocks([
      createTextBlock([labelParagraph], labelColumn, { minUnwrappedScale: 0.85 }),
      createTextBlock([{ text: value, isBold }], valueColumn, { anchor: 'end' }),
    ]);
    const row = padBlock(text, isBold ? CELL_PADDING : 1.1);
    const topGap = createGap(index === 0 ? 2 : 0);
    if (!isBold) return stackBlocks([topGap, row]);
    if (isGrid) return stackBlocks([topGap, frameBlock(row, { ...column, fill: FILL_COLOR })]);
    return index === 0 ? row : stackBlocks([createGap(1), createRule(column), row]);
  });
}
