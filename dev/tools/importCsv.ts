/** Imports a marketplace export into an empty Pro database, and prints the stored orders as JSON. */
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { findOrderDetail } from '../../src/database/queries/orders';
import { runWrite } from '../../src/database/write/runWrite';
import { CURRENCIES } from '../../src/domain/money';
import { createTranslator } from '../../src/i18n/createTranslator';
import { systemClock } from '../../src/platform/clock';
import { consoleErrorLog } from '../../src/platform/errorLog';
import { createProblem, type CsvProblem } from '../../src/services/csv/csvProblem';
import { DATE_ORDERS } from '../../src/services/csv/parseDate';
import { TEXT_ENCODINGS } from '../../src/services/csv/preparation';
import { writeEntitlement } from '../../src/services/entitlement/entitlement';
import { commitImport } from '../../src/services/import/commitImport';
import { IMPORT_SOURCES } from '../../src/services/import/importFields';
import { prepareImport } from '../../src/services/import/prepareImport';
import type { ServiceContext } from '../../src/services/serviceContext';
import { openServiceContext } from '../../src/services/startup';
import { US_LOCALE } from '../../test/fakes/deviceLocales';
import { openNodeSqlConnection } from '../../test/fakes/nodeSqlConnection';

const argumentsSchema = z.object({
  source: z.enum(IMPORT_SOURCES).exclude(['spreadsheet']),
  currency: z
    .string()
    .toUpperCase()
    .refine((code) => CURRENCIES.includes(code), 'expected an ISO 4217 code')
    .optional(),
  encoding: z.string().toLowerCase().pipe(z.enum(TEXT_ENCODINGS)).default('utf-8'),
  'date-order': z.enum(DATE_ORDERS).optional(),
  paths: z.tuple([z.string()], 'expected one file'),
});

const USAGE = `Usage: npm run --silent import:csv -- --source etsy|shopify|minne|creema [--currency CODE]
  [--encoding ${TEXT_ENCODINGS.join('|')}] [--date-order ${DATE_ORDERS.join('|')}] FILE`;

const ANSWER_HINTS = {
  refused: '',
  encoding: ` Pass --encoding ${TEXT_ENCODINGS.join('|')}.`,
  dateOrder: ` Pass --date-order ${DATE_ORDERS.join('|')}.`,
};

const { t } = createTranslator(US_LOCALE);

function parseArguments(): z.infer<typeof argumentsSchema> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      source: { type: 'string' },
      currency: { type: 'string' },
      encoding: { type: 'string' },
      'date-order': { type: 'string' },
    },
  });
  const result = argumentsSchema.safeParse({ ...values, paths: positionals });
  if (!result.success) throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  return result.data;
}

async function openProContext(currencyCode: string): Promise<ServiceContext> {
  const context = await openServiceContext({
    openSqlConnection: async () => openNodeSqlConnection(),
    clock: systemClock,
    generateId: randomUUID,
    locale: { ...US_LOCALE, currencyCode },
    errorLog: consoleErrorLog,
  });
  await runWrite(context, (writer) => writeEntitlement(writer, true));
  return context;
}

function describeProblem(problem: CsvProblem): string {
  return t(`csvProblems.${problem.code}`, problem);
}

function describeRow(problem: CsvProblem): object {
  return { lineNumber: problem.lineNumber, reason: describeProblem(problem) };
}

async function describeOrder({ database }: ServiceContext, id: string): Promise<object> {
  const detail = await findOrderDetail(database, id);
  if (!detail) throw new Error(`imported order ${id} is not in the database`);
  return {
    title: detail.order.title,
    customerName: detail.customer?.name ?? '',
    postalCode: detail.customer?.postalCode ?? '',
    orderDate: detail.order.orderDate,
    itemCount: detail.items.length,
    total: detail.total,
  };
}

async function importFile(): Promise<object> {
  const { source, currency, encoding, paths, 'date-order': dateOrder } = parseArguments();
  const [path] = paths;
  const file = {
    name: basename(path),
    byteCount: (await stat(path)).size,
    readBytes: () => readFile(path),
  };
  const context = await openProContext(currency ?? US_LOCALE.currencyCode);
  const answers = { encodings: { [file.name]: encoding }, dateOrder };
  const result = await prepareImport(context, { source, file }, answers);
  if (result.kind !== 'ready') {
    throw new Error(describeProblem(result.problem) + ANSWER_HINTS[result.kind]);
  }

  const { plan } = result;
  // The app would offer to switch. Here, only omitting --currency accepts the file's currency.
  if (currency && plan.currencySwitch) {
    const details = { fileName: plan.fileName, value: plan.currency, expected: currency };
    throw new Error(describeProblem(createProblem('currencyDiffers', details)));
  }
  const { counts } = await commitImport(context, plan);

  const orders = [];
  for (const { id } of plan.orders) orders.push(await describeOrder(context, id));
  return {
    orders,
    rejectedRows: plan.rejectedRows.map(describeRow),
    ...(plan.notices.length > 0 && { notices: plan.notices.map(describeRow) }),
    ...(plan.recordType === 'customers' && { customerCount: counts.customers }),
    ...(plan.recordType === 'products' && { productCount: counts.products }),
  };
}

importFile().then(
  (output) => console.log(JSON.stringify(output, null, 2)),
  (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  },
);
