/** The one layout from which both the preview and the paper are drawn. */
import { range } from 'es-toolkit/math/range';

import type { SenderInput } from '../../../domain/inputs';
import { formatMailingAddresses, hasSender, type Addressee } from '../mailingAddresses';
import type { Rectangle } from '../paperSizes';
import { layOutRecipient, layOutRecipientWithSender, type LabelContent } from './labelContent';
import type { LabelOptions } from './labelOptions';
import { countSheetLabels, getLabelRectangle, LABEL_SHEETS } from './labelSheets';

export interface LabelJob {
  recipients: readonly Addressee[];
  /** The sender's settings. Its country decides which mail goes abroad, even when it is not shown. */
  sender: SenderInput;
  options: LabelOptions;
}

/** One label of a sheet. Its lines and divider are positioned on the page, offset included. */
export interface Label extends LabelContent {
  /** The label's position on its sheet: the `startIndex` that starts there. */
  index: number;
  /** `skipped` labels precede `startIndex`; `empty` ones follow the last recipient. */
  state: 'skipped' | 'filled' | 'empty';
  rectangle: Rectangle;
}

export function countLabelPages({ recipients, options }: LabelJob): number {
  if (recipients.length === 0) return 0;
  const labelCount = countSheetLabels(LABEL_SHEETS[options.sheetId]);
  return Math.ceil((getStartIndex(options) + recipients.length) / labelCount);
}

/** Returns every label of one page. Its cost does not depend on the number of recipients. */
export function layOutLabelPage(job: LabelJob, pageIndex: number): Label[] {
  const sheet = LABEL_SHEETS[job.options.sheetId];
  const labelCount = countSheetLabels(sheet);
  const firstRecipientIndex = pageIndex * labelCount - getStartIndex(job.options);

  return range(labelCount).map((index) => {
    const rectangle = getLabelRectangle(sheet, index);
    const recipientIndex = firstRecipientIndex + index;
    const recipient = job.recipients[recipientIndex];
    if (recipient) {
      return { index, state: 'filled', rectangle, ...layOutLabel(job, recipient, rectangle) };
    }
    const state = recipientIndex < 0 ? 'skipped' : 'empty';
    return { index, state, rectangle, lines: [], divider: null };
  });
}

function getStartIndex({ sheetId, startIndex }: LabelOptions): number {
  return startIndex < countSheetLabels(LABEL_SHEETS[sheetId]) ? startIndex : 0;
}

function layOutLabel(
  { sender, options }: LabelJob,
  recipient: Addressee,
  rectangle: Rectangle,
): LabelContent {
  const { padding, fontSize, canHoldSender } = LABEL_SHEETS[options.sheetId];
  const area = {
    x: rectangle.x + padding + options.offset.x,
    y: rectangle.y + padding + options.offset.y,
    width: rectangle.width - 2 * padding,
    height: rectangle.height - 2 * padding,
  };
  const honorific = options.honorific?.trim() ?? recipient.honorific;
  const addresses = formatMailingAddresses({ ...recipient, honorific }, sender);
  return options.includeSender && canHoldSender && hasSender(sender)
    ? layOutRecipientWithSender(addresses, area, fontSize)
    : layOutRecipient(addresses.to, area, fontSize);
}
