export const backup = {
  title: 'Backup and restore',
  export: 'Export CSV backup',
  exportDescription: 'Spreadsheet files, in one ZIP',
  exportHint:
    'The backup holds your orders, payments, customers, products and statuses. Photos, reminders and your sender address are not included.',
  exporting: 'Preparing your backup',
  restore: 'Restore from a backup',
  restoreDescription: 'On this device or a new one',
  restoreIntroduction:
    'Choose the ZIP file, or the CSV files from inside it. You’ll see what it holds before anything changes.',
  chooseFiles: 'Choose backup',
  working: 'Working on your file',
  found: 'In this backup',
  currencySwitch:
    'This file is in {{to}}, so the app’s currency will change from {{from}} to {{to}}.',
  matches_one: '1 record is already here',
  matches_other: '{{count, number}} records are already here',
  matchesHint:
    'Either way, missing and deleted records come back, and records that aren’t in the backup stay.',
  skip: {
    title: 'Skip',
    message: 'Keep them as they are on this device',
  },
  replace: {
    title: 'Replace',
    message: 'Use the backup’s versions instead',
  },
  restoreNow: 'Restore backup',
  restored: 'Backup restored',
  alreadyHere: 'Everything in it was already here.',
  refusedTitle: 'This file can’t be used',
  chooseAnother: 'Choose another file',
  nothingChanged: 'Nothing has been changed.',
  questions: {
    encoding: 'How was the file saved?',
    dateOrder: 'Which date is meant?',
  },
  encodings: {
    'utf-8': {
      name: 'UTF-8',
      hint: 'Most apps and websites',
    },
    shift_jis: {
      name: 'Shift_JIS',
      hint: 'Japanese Excel, Creema, BASE, STORES',
    },
    'windows-1252': {
      name: 'Windows-1252',
      hint: 'Excel in English and European languages',
    },
    'utf-16': {
      name: 'UTF-16',
      hint: 'Excel’s “Unicode Text”',
    },
  },
};
