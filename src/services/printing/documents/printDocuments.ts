import { listPrintedOrders, type PrintedOrder } from '../../../database/queries/printing';
import type { Database } from '../../../database/schema';
import { runWrite } from '../../../database/write/runWrite';
import { toCalendarDate } from '../../../domain/dates';
import { createFormatters } from '../../../i18n/formatters';
import type { Language } from '../../../platform/deviceLocale';
import type { Printer, PrintJob } from '../../../platform/printer';
import type { PopoverAnchor, Sharing } from '../../../platform/sharing';
import type { ServiceContext } from '../../serviceContext';
import { ServiceError } from '../../serviceError';
import { getSettings } from '../../settings/settings';
import { getRegionPaperSize } from '../paperSizes';
import { PAPER_WORDING } from '../paperWording';
import { createPrintJob, sharePdf } from '../printJob';
import { buildDocumentContent, type DocumentKind } from './documentContent';
import { layOutDocument } from './documentLayout';
import { proposeDocumentNumbers } from './documentNumbers';

export interface DocumentRequest {
  kind: DocumentKind;
  /** Each order starts on a new page. One that was deleted since it was selected is left out. */
  orderIds: readonly string[];
  /** The language of the form; the app's by default. */
  language?: Language;
}

type Unavailability = 'ordersDeleted' | 'noPayment';

export type DocumentPreview =
  | {
      status: 'ready';
      /** The paper's HTML, for the first `MAX_PREVIEW_DOCUMENT_COUNT` documents. */
      html: string;
      /** The saved or proposed number of each document, previewed or not. */
      documentNumbers: string[];
    }
  | { status: Unavailability };

/** Keeps the preview of a large selection quick. */
export const MAX_PREVIEW_DOCUMENT_COUNT = 20;

/** Writes nothing: a proposed number is saved only when it is printed, shared or edited. */
export async function loadDocumentPreview(
  context: ServiceContext,
  request: DocumentRequest,
): Promise<DocumentPreview> {
  const orders = await listNumberedOrders(context.database, request);
  const unavailability = findUnavailability(request, orders);
  if (unavailability) return { status: unavailability };

  const previewedOrders = orders.slice(0, MAX_PREVIEW_DOCUMENT_COUNT);
  const { html } = await createDocumentsJob(context, request, previewedOrders);
  const documentNumbers = orders.map(({ order }) => order.documentNumber);
  return { status: 'ready', html, documentNumbers };
}

/** Saves the proposed numbers, and opens the print dialog. */
export async function printDocuments(
  context: ServiceContext & { printer: Printer },
  request: DocumentRequest,
): Promise<void> {
  await context.printer.printJob(await issueDocuments(context, request));
}

/** Saves the proposed numbers, and opens the share sheet with the PDF. */
export async function shareDocumentsPdf(
  context: ServiceContext & { printer: Printer; sharing: Sharing },
  request: DocumentRequest,
  anchor: PopoverAnchor,
): Promise<void> {
  await sharePdf(context, await issueDocuments(context, request), anchor);
}

/** The numbers are saved first, because neither dialog reports whether the document was used. */
async function issueDocuments(
  context: ServiceContext,
  request: DocumentRequest,
): Promise<PrintJob> {
  const issuedOrders = await runWrite(context, async (writer) => {
    const orders = await listNumberedOrders(writer.database, request);
    const unavailability = findUnavailability(request, orders);
    if (unavailability) {
      const message = `cannot issue a ${request.kind} for request.orderIds: ${unavailability}`;
      throw new ServiceError('recordErased', message);
    }
    await writer.saveRows(
      'orders',
      orders.map(({ order }) => order),
    );
    return orders;
  });
  return createDocumentsJob(context, request, issuedOrders);
}

async function listNumberedOrders(
  database: Database,
  { orderIds }: DocumentRequest,
): Promise<readonly PrintedOrder[]> {
  const orders = await listPrintedOrders(database, [...new Set(orderIds)]);
  return proposeDocumentNumbers(database, orders);
}

function findUnavailability(
  { kind }: DocumentRequest,
  orders: readonly PrintedOrder[],
): Unavailability | null {
  if (orders.length === 0) return 'ordersDeleted';
  const hasUnpaidOrder = orders.some(({ payments }) => payments.length === 0);
  return kind === 'receipt' && hasUnpaidOrder ? 'noPayment' : null;
}

async function createDocumentsJob(
  context: ServiceContext,
  { kind, language = context.locale.language }: DocumentRequest,
  orders: readonly PrintedOrder[],
): Promise<PrintJob> {
  const settings = await getSettings(context);
  const formatters = createFormatters({ ...context.locale, language }, settings.currency);
  const now = context.clock.now();
  const paperSize = getRegionPaperSize(context.locale.regionCode);
  const pages = orders.flatMap((order) =>
    layOutDocument(
      buildDocumentContent(order, { kind, language, settings, formatters, now }),
      paperSize,
    ),
  );

  const wording = PAPER_WORDING[language].documents[kind];
  const onlyOrder = orders.length === 1 ? orders[0]?.order : undefined;
  const title = onlyOrder
    ? `${wording.title} ${onlyOrder.documentNumber}`
    : `${wording.pluralTitle} ${toCalendarDate(now)}`;
  return createPrintJob({ title, language, paperSize, pages });
}
