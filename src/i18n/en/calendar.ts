export const calendar = {
  title: 'Calendar',
  newOrder: 'Add order',
  nothingDue: 'Nothing is due this day.',
};
