export const sales = {
  title: 'Sales',
  year: 'Year',
  month: 'Month',
  emptyTitle: 'No sales in this period',
  emptyMessage: 'Orders count on the day they ship, or on their order date until then.',
  average: 'Average',
  grossProfit: 'Profit',
  profitHint: 'Profit is sales less costs and discounts, without shipping.',
  uncostedItems_one: 'It leaves out 1 item that has no cost.',
  uncostedItems_other: 'It leaves out {{count, number}} items that have no cost.',
  topProducts: 'Top products',
  byMonth: 'By month',
  byDay: 'By day',
  comparison: {
    year: {
      toDate: '<change>{{change}}</change> vs. this time last year',
      whole: '<change>{{change}}</change> vs. the year before',
    },
    month: {
      toDate: '<change>{{change}}</change> vs. this time last month',
      whole: '<change>{{change}}</change> vs. the month before',
    },
  },
};
