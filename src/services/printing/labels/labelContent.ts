/** Arranges the addresses inside one label. */
import type { MailingAddress } from '../../../domain/addresses';
import { toAddressParagraphs } from '../mailingAddresses';
import type { Rectangle } from '../paperSizes';
import { PAPER_WORDING } from '../paperWording';
import { RULE_THICKNESS } from '../printJob';
import { fitText, type FittedText, type Paragraph, type TextLine } from '../textFitting';

export interface LabelContent {
  lines: TextLine[];
  /** The rule between the sender and the recipient. */
  divider: Rectangle | null;
}

const NAME_SCALE = 1.15;
const LEADING = 1.3;
/** A slightly smaller address reads better than one whose lines wrap. */
const MIN_UNWRAPPED_SCALE = 0.8;

const SENDER_SCALE = 0.6;
const MAX_SENDER_HEIGHT_RATIO = 0.3;
/** In an area lower than this, the lines of the sender's address run together. */
const MIN_SENDER_BLOCK_AREA_HEIGHT = 50;
const DIVIDER_MARGIN_RATIO = 0.035;

export function layOutRecipient(
  to: MailingAddress,
  area: Rectangle,
  fontSize: number,
): LabelContent {
  const text = fitLabelText(toAddressParagraphs(to, NAME_SCALE), area, fontSize);
  return { lines: moveLines(text, (area.height - text.height) / 2), divider: null };
}

/** The sender goes above the recipient, or below where addresses end with the name, as in Japan. */
export function layOutRecipientWithSender(
  { to, from }: { to: MailingAddress; from: MailingAddress },
  area: Rectangle,
  fontSize: number,
): LabelContent {
  const senderText = fitLabelText(
    toSenderParagraphs(from, to, area),
    { ...area, height: area.height * MAX_SENDER_HEIGHT_RATIO },
    fontSize * SENDER_SCALE,
  );
  const margin = area.height * DIVIDER_MARGIN_RATIO;
  const recipientHeight = area.height - senderText.height - 2 * margin;
  const isSenderBelow = to.isNameLast;

  const recipientY = isSenderBelow ? area.y : area.y + area.height - recipientHeight;
  const recipientArea = { ...area, y: recipientY, height: recipientHeight };
  const recipientLines = layOutRecipient(to, recipientArea, fontSize).lines;
  const dividerY = isSenderBelow ? recipientY + recipientHeight + margin : recipientY - margin;
  return {
    lines: isSenderBelow
      ? [...recipientLines, ...moveLines(senderText, area.height - senderText.height)]
      : [...senderText.lines, ...recipientLines],
    divider: { ...area, y: dividerY, height: RULE_THICKNESS },
  };
}

function toSenderParagraphs(
  from: MailingAddress,
  to: MailingAddress,
  area: Rectangle,
): Paragraph[] {
  const isJapanese = from.isNameLast && to.isNameLast;
  const caption = PAPER_WORDING[isJapanese ? 'ja' : 'en'].labels.from;
  if (area.height >= MIN_SENDER_BLOCK_AREA_HEIGHT) {
    return [{ text: caption, scale: 0.9 }, ...toAddressParagraphs(from, 1)];
  }
  const address = [...from.lines, from.country].filter(Boolean).join(from.isNameLast ? ' ' : ', ');
  const heading = { text: `${caption}${isJapanese ? '：' : ': '}${from.name}`, isBold: true };
  return address === '' ? [heading] : [heading, { text: address }];
}

function fitLabelText(paragraphs: Paragraph[], area: Rectangle, fontSize: number): FittedText {
  return fitText(paragraphs, {
    ...area,
    maxHeight: area.height,
    fontSize,
    leading: LEADING,
    minUnwrappedScale: MIN_UNWRAPPED_SCALE,
  });
}

function moveLines({ lines }: FittedText, distanceY: number): TextLine[] {
  return lines.map((line) => ({ ...line, y: line.y + distanceY }));
}
