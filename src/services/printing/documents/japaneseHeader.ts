import { JAPANESE_HONORIFIC } from '../honorifics';
import { toAddressParagraphs } from '../mailingAddresses';
import { POINT } from '../paperSizes';
import { PAPER_WORDING } from '../paperWording';
import { TEXT_COLOR } from '../textFitting';
import {
  alignBlocks,
  centerBlocks,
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

const RECIPIENT_WIDTH = 98;
const SENDER_WIDTH = 64;
const MAX_ADDRESS_HEIGHT = 35;
const DETAIL_LABEL_WIDTH = 18;
const HEADLINE_LABEL_WIDTH = 32;
const RECEIPT_HEADLINE_INSET = 28;

/**
 * The conventional form: a centred title, the underlined recipient on the left, and the number,
 * dates and sender on the right. An invoice states its amount below the recipient; a receipt states
 * it across the middle, above what it was for.
 */
export function layOutJapaneseHeader(content: DocumentContent, body: Column): Block {
  const { title, message } = PAPER_WORDING.ja.documents[content.kind];
  const recipientColumn = getLeftColumn(body, RECIPIENT_WIDTH);
  const senderColumn = getRightColumn(body, SENDER_WIDTH);
  const recipient = layOutRecipient(content, recipientColumn);
  const sender = stackBlocks([
    ...content.details.map((field) => layOutDetail(field, senderColumn)),
    createGap(6),
    createTextBlock(
      toAddressParagraphs({ ...content.from, isNameLast: false }, 1.2),
      senderColumn,
      {
        maxHeight: MAX_ADDRESS_HEIGHT,
        minUnwrappedScale: 0.85,
      },
    ),
  ]);

  const titleBlock = stackBlocks([
    createTextBlock([{ text: [...title].join('　'), isBold: true }], body, {
      fontSize: 22 * POINT,
      anchor: 'middle',
    }),
    createGap(10),
  ]);
  const layOutAmount = (column: Column): Block =>
    content.headline ? padBlock(layOutHeadline(content.headline, column), 3) : createGap(0);

  if (content.kind === 'receipt') {
    const column = insetColumn(body, RECEIPT_HEADLINE_INSET);
    return stackBlocks([
      titleBlock,
      alignBlocks([recipient, sender]),
      createGap(7),
      layOutAmount(column),
      createTextBlock([{ text: content.subject }, { text: message }], column, { leading: 1.7 }),
      createGap(10),
    ]);
  }

  const statement = stackBlocks([
    recipient,
    createGap(7),
    createTextBlock([{ text: content.subject, isBold: true }, { text: message }], recipientColumn, {
      leading: 1.7,
    }),
    layOutAmount(recipientColumn),
  ]);
  return stackBlocks([titleBlock, alignBlocks([statement, sender]), createGap(7)]);
}

/** Without a customer, the line is left blank before its honorific, to be filled in by hand. */
function layOutRecipient({ to }: DocumentContent, column: Column): Block {
  const addressParagraphs = to ? toAddressParagraphs({ ...to, name: '' }, 1) : [];
  return stackBlocks([
    createTextBlock(addressParagraphs, column, { maxHeight: MAX_ADDRESS_HEIGHT }),
    createGap(2),
    createTextBlock([{ text: to?.name ?? JAPANESE_HONORIFIC, isBold: true }], column, {
      fontSize: 15 * POINT,
      anchor: to ? 'start' : 'end',
      maxHeight: 20,
      minUnwrappedScale: 0.75,
    }),
    createGap(1),
    createRule(column, TEXT_COLOR),
  ]);
}

function layOutDetail({ label, value }: Field, column: Column): Block {
  return alignBlocks([
    createTextBlock(
      [{ text: label, color: SECONDARY_COLOR }],
      getLeftColumn(column, DETAIL_LABEL_WIDTH),
    ),
    createTextBlock([{ text: value }], getRightColumn(column, column.width - DETAIL_LABEL_WIDTH), {
      anchor: 'end',
      maxHeight: 15,
      minUnwrappedScale: 0.75,
    }),
  ]);
}

function layOutHeadline({ label, value }: Field, column: Column): Block {
  const labelColumn = getLeftColumn(column, HEADLINE_LABEL_WIDTH);
  const valueColumn = insetColumn(getRightColumn(column, column.width - labelColumn.width), 4);
  const text = centerBlocks([
    createTextBlock([{ text: label, isBold: true }], labelColumn, { anchor: 'middle' }),
    // The closing dash is customary: it keeps digits from being added to the amount.
    createTextBlock([{ text: `${value}-`, isBold: true }], valueColumn, {
      fontSize: 20 * POINT,
      anchor: 'middle',
      minUnwrappedScale: 0,
    }),
  ]);
  const filledText = frameBlock(padBlock(text, 2), { ...labelColumn, fill: FILL_COLOR });
  return alignBlocks([
    filledText,
    frameBlock(createGap(filledText.height), { ...column, stroke: TEXT_COLOR }),
  ]);
}
