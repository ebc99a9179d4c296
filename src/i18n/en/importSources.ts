import type { ImportSource } from '../../services/import/importFields';

/** `step1` to `step3` say where the source offers its file. */
export const importSources: Record<
  ImportSource,
  { name: string; contents: string; step1: string; step2: string; step3: string }
> = {
  etsy: {
    name: 'Etsy',
    contents: 'Orders and their customers',
    step1: 'On Etsy.com, open Shop Manager, then Settings, then Options.',
    step2: 'Under Download Data, set the CSV type to “Order Items” and choose a year.',
    step3: 'Download the CSV file and save it to this device.',
  },
  shopify: {
    name: 'Shopify',
    contents: 'Orders, customers or products',
    step1: 'In your Shopify admin, open Orders, Customers or Products.',
    step2: 'Choose Export, then what to include, as a CSV file.',
    step3: 'Save the file to this device. Shopify sends larger exports by e-mail.',
  },
  minne: {
    name: 'minne',
    contents: 'Orders and their customers',
    step1: 'Sign in to minne in a web browser, and open the list of your sold items.',
    step2: 'Download the orders as a CSV file, for the period you want.',
    step3: 'Save the file to this device without editing it.',
  },
  creema: {
    name: 'Creema',
    contents: 'Orders and their customers',
    step1: 'Sign in to Creema in a web browser, and open the list of your orders.',
    step2: 'Download the orders as a CSV file. The sales statement can’t be imported.',
    step3: 'Save the file to this device without editing it.',
  },
  spreadsheet: {
    name: 'Other spreadsheet',
    contents: 'Excel, Numbers, Google Sheets, BASE or STORES',
    step1: 'Give each column a heading, and each item, customer or product its own row.',
    step2: 'Save or export the sheet as a CSV file.',
    step3: 'Choose the file here, then match its columns.',
  },
};
