import { backup } from './en/backup';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { csvProblems } from './en/csvProblems';
import { customers } from './en/customers';
import { dataImport } from './en/dataImport';
import { documents } from './en/documents';
import { errors } from './en/errors';
import { importFields } from './en/importFields';
import { importSources } from './en/importSources';
import { labels } from './en/labels';
import { orders } from './en/orders';
import { payments } from './en/payments';
import { photos } from './en/photos';
import { products } from './en/products';
import { reminders } from './en/reminders';
import { sales } from './en/sales';
import { settings } from './en/settings';
import { statuses } from './en/statuses';
import { sync } from './en/sync';
import { trash } from './en/trash';
import { upgrade } from './en/upgrade';

export const english = {
  backup,
  calendar,
  common,
  csvProblems,
  customers,
  dataImport,
  documents,
  errors,
  importFields,
  importSources,
  labels,
  orders,
  payments,
  photos,
  products,
  reminders,
  sales,
  settings,
  statuses,
  sync,
  trash,
  upgrade,
};
