export const errors = {
  loadTitle: 'This couldn’t be loaded',
  loadMessage: 'Nothing has been changed. Please try again.',
  unexpected: 'That didn’t work, and nothing was changed. Please try again.',
  storageFull:
    'This device’s storage is full, so nothing was saved. Free up some space and try again.',
  open: {
    title: 'Your data couldn’t be opened',
    message:
      'It has been left exactly as it was. Check that this device has free space, then try again. Don’t delete the app: that would delete its data too.',
  },
  newerVersion: {
    title: 'Update the app to continue',
    message:
      'Your data was saved by a newer version of Creator Orders. It’s safe, and has been left as it was.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe.',
  },
  validation: {
    required: 'This can’t be empty.',
    nameTooLong: 'Use {{maxNameLength}} characters or fewer.',
    duplicateStatusName: 'Another status already has this name.',
    textTooLong: 'Use {{maxTextLength}} characters or fewer.',
    notesTooLong: 'Use {{maxNotesLength}} characters or fewer.',
    tooManyItems: 'An order can have up to {{maxItemCount}} items.',
    invalidQuantity: 'Enter a quantity from 1 to {{maxQuantity}}.',
    invalidAmount: 'Enter an amount like {{exampleAmount}}.',
    amountOutOfRange: 'Enter an amount up to {{maxAmount}}.',
    amountNotPositive: 'Enter an amount greater than 0.',
    invalidEmail: 'Enter an address like name@example.com.',
    invalidPostalCode: 'Use digits and a hyphen only.',
    invalidInternationalPostalCode: 'Use letters, digits, spaces and hyphens only.',
    invalidValue: 'Please check this value.',
  },
  refusals: {
    recordErased: 'This was erased for good in the meantime, so it can’t be saved.',
    statusDeleted: 'That status was deleted. Choose another one.',
    lastStatus: 'The last status can’t be deleted. Add another one first.',
    currencyChanged: 'The currency has changed in the meantime. Check the amounts and try again.',
    currencyDecimalsDiffer:
      'That currency has a different number of decimal places, which would change your amounts.',
    orderLimitReached: 'The free plan holds {{orderLimit}} orders.',
    photoLimitReached: 'You can keep up to {{photoLimit}} photos here.',
    reminderInPast: 'Choose a time in the future.',
    reminderOrderClosed: 'This order is finished, so it can’t have a reminder.',
    reminderLimitReached: 'An order can have up to {{reminderLimit}} reminders.',
    freeReminderLimitReached: 'More than one reminder per order needs Pro.',
    customReminderNeedsPro: 'Custom reminders need Pro.',
  },
};
