import { toAddressParagraphs } from '../mailingAddresses';
import { POINT } from '../paperSizes';
import { PAPER_WORDING } from '../paperWording';
import {
  alignBlocks,
  BODY_FONT_SIZE,
  createCaption,
  createGap,
  createRule,
  createTextBlock,
  FILL_COLOR,
  frameBlock,
  getLeftColumn,
  getRightColumn,
  insetColumn,
  padBlock,
  SECONDARY_COLOR,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import type { DocumentContent, Field } from './documentContent';

const MAX_ADDRESS_HEIGHT = 45;
const HEADLINE_WIDTH = 66;
const DETAIL_WIDTH = 36;

/** Title and sender, a row of details, then the recipient beside the amount, and the subject. */
export function layOutEnglishHeader(content: DocumentContent, body: Column): Block {
  const { title } = PAPER_WORDING.en.documents[content.kind];
  const titleBlock = createTextBlock([{ text: title, isBold: true }], getLeftColumn(body, 84), {
    fontSize: 28 * POINT,
    leading: 1.1,
  });
  const headlineColumn = getRightColumn(body, HEADLINE_WIDTH);

  return stackBlocks([
    alignBlocks([titleBlock, layOutSender(content, getRightColumn(body, 84))]),
    createGap(8),
    createRule(body),
    padBlock(layOutDetails(content.details, body), 3.5),
    createRule(body),
    createGap(8),
    alignBlocks([
      layOutRecipient(content, getLeftColumn(body, body.width - HEADLINE_WIDTH - 10)),
      content.headline ? layOutHeadline(content.headline, headlineColumn) : createGap(0),
    ]),
    createGap(10),
    createTextBlock([{ text: content.subject, isBold: true }], body, { fontSize: 12 * POINT }),
    createGap(2),
  ]);
}

function layOutSender({ from }: DocumentContent, column: Column): Block {
  const paragraphs = toAddressParagraphs({ ...from, isNameLast: false }, 1.3).map((paragraph) =>
    paragraph.isBold ? paragraph : { ...paragraph, color: SECONDARY_COLOR },
  );
  return createTextBlock(paragraphs, column, { anchor: 'end', maxHeight: MAX_ADDRESS_HEIGHT });
}

/** The last field takes the remaining width, which a tracking number needs. */
function layOutDetails(details: readonly Field[], body: Column): Block {
  return alignBlocks(
    details.map(({ label, value }, index) => {
      const start = index * DETAIL_WIDTH;
      const width = index === details.length - 1 ? body.width - start : DETAIL_WIDTH - 3;
      const column = { x: body.x + start, width };
      return stackBlocks([
        createCaption(label, column),
        createTextBlock([{ text: value }], column, { minUnwrappedScale: 0.8, maxHeight: 15 }),
      ]);
    }),
  );
}

function layOutRecipient({ kind, to }: DocumentContent, column: Column): Block {
  if (!to) return createGap(0);
  return stackBlocks([
    createCaption(PAPER_WORDING.en.documents[kind].recipient, column),
    createGap(0.5),
    createTextBlock(toAddressParagraphs(to, 1.15), column, {
      fontSize: BODY_FONT_SIZE * 1.05,
      maxHeight: MAX_ADDRESS_HEIGHT,
    }),
  ]);
}

function layOutHeadline({ label, value }: Field, column: Column): Block {
  const textColumn = insetColumn(column, 5);
  const text = stackBlocks([
    createCaption(label, textColumn, { anchor: 'end' }),
    createTextBlock([{ text: value, isBold: true }], textColumn, {
      fontSize: 22 * POINT,
      leading: 1.3,
      anchor: 'end',
      minUnwrappedScale: 0,
    }),
  ]);
  return frameBlock(padBlock(text, 4), { ...column, fill: FILL_COLOR, cornerRadius: 2 });
}
