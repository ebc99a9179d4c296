export const settings = {
  title: 'Settings',
  shop: 'Your shop',
  data: 'Your data',
  currency: {
    title: 'Currency',
    search: 'Search currencies',
    confirmTitle: 'Change the currency to {{nextCurrency}}?',
    confirmMessage: 'Amounts are not converted: 100 {{currency}} becomes 100 {{nextCurrency}}.',
    confirm: 'Change',
    limited:
      'To keep your amounts as they are, you can only choose a currency with the same number of decimal places.',
    decimals: 'Has {{decimalCount}} decimal places',
  },
  sender: {
    title: 'Sender address',
    notSet: 'For labels and documents',
    name: 'Your name or shop name',
    hint: 'Printed on your documents, and on labels when you include the sender.',
    footer: 'Document footer',
    footerHint:
      'Printed on every invoice, receipt and packing slip: bank details, or a word of thanks.',
  },
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    promise: 'Your data is yours',
    device: {
      title: 'No account, no server',
      message: 'Everything is kept on this device, and works without a connection.',
    },
    cloud: {
      title: 'Synced through your own iCloud',
      message: 'Only you can reach what’s there. The developer can’t read it.',
    },
    tracking: {
      title: 'Nothing is collected',
      message: 'No analytics, no advertising and no tracking.',
    },
    export: {
      title: 'Take it with you',
      message: 'Export your records as CSV files whenever you like.',
    },
  },
};
