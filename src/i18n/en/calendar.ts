export const calendar = {
  title: 'Calendar',
  nothingDue: 'Nothing is due on this day.',
};
