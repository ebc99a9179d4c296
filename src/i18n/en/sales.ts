export const sales = {
  title: 'Sales',
  year: 'Year',
  month: 'Month',
  emptyTitle: 'No sales in this period',
  emptyMessage: 'Orders count on the day they ship, or on their order date until then.',
  average: 'Average',
  grossProfit: 'Profit',
  profitHint: 'Profit is item sales less your costs and discounts, without shipping.',
  uncostedItems_one: 'It leaves out 1 item that has no cost.',
  uncostedItems_other: 'It leaves out {{count, number}} items that have no cost.',
  topProducts: 'Top products',
  byMonth: 'By month',
  byDay: 'By day',
  comparison: {
    year: {
      toDate: 'vs. this time last year',
      whole: 'vs. the year before',
    },
    month: {
      toDate: 'vs. this time last month',
      whole: 'vs. the month before',
    },
  },
};
