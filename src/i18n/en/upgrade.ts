export const upgrade = {
  pro: 'Creator Orders Pro',
  upgradeOrRestore: 'Upgrade or restore Pro',
  usage: '{{orderCount}} of {{orderLimit}} free orders used',
  usageOverLimit: '{{orderCount}} orders, over the free limit of {{orderLimit}}',
  general: {
    title: 'Room to grow',
    message: 'Unlock Pro once and keep it. There is no subscription.',
  },
  orderLimitReached: {
    title: 'Room for every order',
    message: 'The free plan holds up to {{orderLimit}} orders. Unlock Pro once and keep it.',
  },
  freeReminderLimitReached: {
    title: 'Never miss a deadline',
    message: 'The free plan has one reminder per order. Unlock Pro once and keep it.',
  },
  customReminderNeedsPro: {
    title: 'Reminders for anything',
    message: 'Custom reminders are part of Pro. Unlock it once and keep it.',
  },
  alreadyPro: {
    title: 'You have Pro',
    message: 'Thank you! Everything here is unlocked.',
  },
  features: {
    orders: {
      title: 'Unlimited orders',
      message: 'Keep your whole history in one place',
    },
    reminders: {
      title: 'Up to {{reminderLimit}} reminders per order',
      message: 'A week, a day or an hour before',
    },
    customReminders: {
      title: 'Custom reminders',
      message: 'Any title, any date',
    },
  },
  buy: 'Buy for {{price}}',
  loadingPrice: 'Getting the price',
  restore: 'Restore purchase',
  unlocked: 'Pro is unlocked. Thank you!',
  refused: 'The purchase didn’t go through. {{message}}',
  storeUnreachable: 'The store can’t be reached. Check your connection and try again.',
  cancelled: 'Cancelled. You haven’t been charged.',
  awaitingApproval: 'Your purchase is waiting for approval. Pro unlocks as soon as it’s approved.',
  nothingToRestore: 'No earlier purchase was found for this store account.',
};
