export const calendar = {
  title: 'Calendar',
  newOrder: 'Order due this day',
  nothingDue: 'Nothing is due this day.',
};
