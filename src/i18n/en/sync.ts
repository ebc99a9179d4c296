export const sync = {
  title: 'iCloud sync',
  syncNow: 'Sync now',
  lastSync: 'Last synced',
  never: 'Not yet',
  waiting: 'Changes waiting',
  waitingCount_one: '{{count}} change waiting',
  waitingCount_other: '{{count, number}} changes waiting',
  progress: {
    checking: 'Checking for changes',
    pull: '{{completedCount}} received',
    push: '{{completedCount}} of {{totalCount}} sent',
    photos: '{{completedCount}} of {{totalCount}} photos',
  },
  quarantined_one:
    '1 record in iCloud couldn’t be read and was set aside. Everything else is syncing.',
  quarantined_other:
    '{{count, number}} records in iCloud couldn’t be read and were set aside. Everything else is syncing.',
  uploadData: 'Upload this device’s data',
  uploadTitle: 'Upload to this iCloud account?',
  uploadMessage:
    'Your orders, customers, products and photos will be combined with anything already in the account.',
  upload: 'Upload',
  useCurrency: 'Use {{currency}}',
  useCurrencyTitle: 'Use {{currency}} on all your devices?',
  useCurrencyMessage:
    'Nothing is converted. Amounts entered in the other currency will be read as {{currency}}, and you will need to correct them.',
  states: {
    starting: {
      title: 'Checking iCloud',
      message: 'You can keep working.',
    },
    syncing: {
      title: 'Syncing',
      message: 'You can keep working.',
    },
    upToDate: {
      title: 'Up to date',
      message: 'Your records and photos are in your own iCloud, ready for your other devices.',
    },
    offline: {
      title: 'Offline',
      message: 'Your changes are saved on this device, and will sync when you’re back online.',
    },
    retrying: {
      title: 'iCloud isn’t responding',
      message: 'Your changes are saved on this device. Sync will try again shortly.',
    },
    cloudOff: {
      title: 'Cloud off',
      message:
        'Everything is kept on this device only. On an iPhone, iPad or Mac, sign in to iCloud in the system settings to sync and back up.',
    },
    accountUnavailable: {
      title: 'Your iCloud account needs attention',
      message: 'Check your Apple Account in the system settings. Your data is safe on this device.',
    },
    storageFull: {
      title: 'iCloud storage is full',
      message:
        'Your changes are saved on this device, and will be sent once there’s room in iCloud.',
    },
    accountChanged: {
      title: 'iCloud account changed',
      message:
        'Sync is paused. Your data is still on this device, and nothing has been sent to the new account.',
    },
    dataRemoved: {
      title: 'iCloud data was removed',
      message: 'Sync is paused. Your data is still on this device, and you can upload it again.',
    },
    currencyMismatch: {
      title: 'The currencies differ',
      message:
        'Sync is paused: this device uses {{deviceCurrency}}, and your iCloud data uses {{cloudCurrency}}.',
    },
    updateRequired: {
      title: 'Update the app to sync',
      message: 'Another of your devices uses a newer version. Your changes are saved on this one.',
    },
    configurationError: {
      title: 'Sync isn’t available',
      message:
        'This version of the app isn’t set up for iCloud correctly. Your data is safe on this device; look for an update.',
    },
  },
  replaced: {
    title: 'Replaced versions',
    explanation:
      'When a record is edited on two devices, the newer edit wins. The other is kept for {{dayCount}} days, and you can restore it.',
    emptyTitle: 'No replaced versions',
    editedAt: 'Edited {{time}}',
    restoreNamed: 'Restore {{name}}',
  },
};
