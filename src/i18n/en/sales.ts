export const sales = {
  title: 'Sales',
  year: 'Year',
  month: 'Month',
  emptyTitle: 'No sales in this period',
  emptyMessage: 'An order counts on the day it ships, or until then on its order date.',
  average: 'Average',
  grossProfit: 'Profit',
  uncostedItems_one: 'Gross profit leaves out 1 line that has no cost.',
  uncostedItems_other: 'Gross profit leaves out {{count, number}} lines that have no cost.',
  topProducts: 'Top products',
  byMonth: 'By month',
  byDay: 'By day',
  comparison: {
    year: {
      toDate: 'on this time last year',
      whole: 'on the year before',
    },
    month: {
      toDate: 'on this time last month',
      whole: 'on the month before',
    },
  },
};
