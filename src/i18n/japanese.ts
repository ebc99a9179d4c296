import { backup } from './ja/backup';
import { calendar } from './ja/calendar';
import { common } from './ja/common';
import { csvProblems } from './ja/csvProblems';
import { customers } from './ja/customers';
import { dataImport } from './ja/dataImport';
import { documents } from './ja/documents';
import { errors } from './ja/errors';
import { importFields } from './ja/importFields';
import { importSources } from './ja/importSources';
import { labels } from './ja/labels';
import { orders } from './ja/orders';
import { payments } from './ja/payments';
import { photos } from './ja/photos';
import { products } from './ja/products';
import { reminders } from './ja/reminders';
import { sales } from './ja/sales';
import { settings } from './ja/settings';
import { statuses } from './ja/statuses';
import { sync } from './ja/sync';
import { trash } from './ja/trash';
import { upgrade } from './ja/upgrade';

export const japanese = {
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
