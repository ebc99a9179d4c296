import { range } from 'es-toolkit/math/range';

import { toCalendarDate } from '../../../domain/dates';
import type { Printer, PrintJob } from '../../../platform/printer';
import type { PopoverAnchor, Sharing } from '../../../platform/sharing';
import type { ServiceContext } from '../../serviceContext';
import { PAPER_WORDING } from '../paperWording';
import { createPrintJob, sharePdf, type Shape } from '../printJob';
import { TEXT_COLOR } from '../textFitting';
import { countLabelPages, layOutLabelPage, type Label, type LabelJob } from './labelLayout';
import { saveLabelOptions } from './labelOptions';
import { LABEL_SHEETS } from './labelSheets';

/** Remembers the job's options, and opens the print dialog. */
export async function printLabels(
  context: ServiceContext & { printer: Printer },
  job: LabelJob,
): Promise<void> {
  await context.printer.printJob(await preparePrintJob(context, job));
}

/** Remembers the job's options, and opens the share sheet with its PDF. */
export async function shareLabelsPdf(
  context: ServiceContext & { printer: Printer; sharing: Sharing },
  job: LabelJob,
  anchor: PopoverAnchor,
): Promise<void> {
  await sharePdf(context, await preparePrintJob(context, job), anchor);
}

async function preparePrintJob(context: ServiceContext, job: LabelJob): Promise<PrintJob> {
  if (job.recipients.length === 0) throw new RangeError('job.recipients must not be empty');
  await saveLabelOptions(context, job.options, job.recipients.length);

  const { title } = PAPER_WORDING[context.locale.language].labels;
  return createPrintJob({
    title: `${title} ${toCalendarDate(context.clock.now())}`,
    // Selects the Japanese forms of kanji, whatever the app's language. Latin text is unaffected.
    language: 'ja',
    paperSize: LABEL_SHEETS[job.options.sheetId].paperSize,
    pages: range(countLabelPages(job)).map((pageIndex) =>
      layOutLabelPage(job, pageIndex).flatMap(toShapes),
    ),
  });
}

function toShapes({ lines, divider }: Label): Shape[] {
  return divider ? [...lines, { ...divider, fill: TEXT_COLOR }] : lines;
}
