import type { sales as english } from '../en/sales';
import type { JapaneseText } from '../japaneseText';

export const sales: JapaneseText<typeof english> = {
  title: '売上',
  year: '年',
  month: '月',
  emptyTitle: 'この期間の売上はありません',
  emptyMessage: '注文は発送日（発送前は注文日）の売上として集計されます。',
  average: '平均注文額',
  grossProfit: '粗利',
  profitHint: '粗利は、明細の売上から原価と値引きを引いた額です（送料を除く）。',
  uncostedItems_other: '原価が未入力の明細{{count, number}}件は、粗利に含めていません。',
  topProducts: '売れ筋の商品',
  byMonth: '月別',
  byDay: '日別',
  comparison: {
    year: {
      toDate: '前年同期比 <change>{{change}}</change>',
      whole: '前年比 <change>{{change}}</change>',
    },
    month: {
      toDate: '前月同期比 <change>{{change}}</change>',
      whole: '前月比 <change>{{change}}</change>',
    },
  },
};
