/** The parts that documents are built from, and their shared style. */
import { POINT } from '../paperSizes';
import { RULE_THICKNESS, type Box, type Shape } from '../printJob';
import { fitText, type Paragraph, type TextFrame } from '../textFitting';

/** Shapes that stay together on one page. Their `y` is measured from the top of the block. */
export interface Block {
  shapes: Shape[];
  height: number;
}

/** The horizontal extent of a block. */
export interface Column {
  x: number;
  width: number;
}

export const BODY_FONT_SIZE = 9.5 * POINT;
export const CAPTION_FONT_SIZE = 8.5 * POINT;

export const SECONDARY_COLOR = '#66635E';
export const RULE_COLOR = '#D6D3CC';
export const FILL_COLOR = '#F3F2EE';

type TextStyle = Partial<Omit<TextFrame, 'x' | 'y' | 'width'>>;

export function createTextBlock(
  paragraphs: readonly Paragraph[],
  column: Column,
  style: TextStyle = {},
): Block {
  const frame = { ...column, y: 0, fontSize: BODY_FONT_SIZE, leading: 1.45, ...style };
  const { lines, height } = fitText(paragraphs, frame);
  return { shapes: lines, height };
}

export function createCaption(text: string, column: Column, style: TextStyle = {}): Block {
  const paragraph = { text, color: SECONDARY_COLOR };
  return createTextBlock([paragraph], column, { fontSize: CAPTION_FONT_SIZE, ...style });
}

export function createGap(height: number): Block {
  return { shapes: [], height };
}

/** A horizontal rule. It takes no height. */
export function createRule(column: Column, fill = RULE_COLOR): Block {
  return { shapes: [{ ...column, y: 0, height: RULE_THICKNESS, fill }], height: 0 };
}

/** Puts `blocks` one below the other. */
export function stackBlocks(blocks: readonly Block[]): Block {
  const shapes: Shape[] = [];
  let height = 0;
  for (const block of blocks) {
    for (const shape of block.shapes) shapes.push({ ...shape, y: shape.y + height });
    height += block.height;
  }
  return { shapes, height };
}

/** Puts `blocks`, which are in different columns, side by side with their tops aligned. */
export function alignBlocks(blocks: readonly Block[]): Block {
  return {
    shapes: blocks.flatMap((block) => block.shapes),
    height: Math.max(...blocks.map((block) => block.height)),
  };
}

/** Puts `blocks`, which are in different columns, side by side with their centres aligned. */
export function centerBlocks(blocks: readonly Block[]): Block {
  const { height } = alignBlocks(blocks);
  return alignBlocks(blocks.map((block) => padBlock(block, (height - block.height) / 2)));
}

/** Adds `padding` above and below `block`. */
export function padBlock(block: Block, padding: number): Block {
  return stackBlocks([createGap(padding), block, createGap(padding)]);
}

/** Draws a box of the height of `block` behind it. */
export function frameBlock(block: Block, box: Omit<Box, 'y' | 'height'>): Block {
  return { ...block, shapes: [{ ...box, y: 0, height: block.height }, ...block.shapes] };
}

export function insetColumn({ x, width }: Column, inset: number): Column {
  return { x: x + inset, width: width - 2 * inset };
}

export function getLeftColumn({ x }: Column, width: number): Column {
  return { x, width };
}

export function getRightColumn(column: Column, width: number): Column {
  return { x: column.x + column.width - width, width };
}
