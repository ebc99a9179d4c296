import type { statuses as english } from '../en/statuses';
import type { JapaneseText } from '../japaneseText';

export const statuses: JapaneseText<typeof english> = {
  title: 'ステータス',
  new: '新しいステータス',
  add: 'ステータスを追加',
  edit: 'ステータスを編集',
  delete: 'ステータスを削除',
  name: '名前',
  color: '色',
  order: '進行順',
  orderHint:
    '新しい注文は、「完了」ではない最初のステータスから始まります。注文をスワイプすると、売上に含める次のステータスに進みます。',
  reorder: '並べ替え',
  moveUp: '「{{name}}」を上へ移動',
  moveDown: '「{{name}}」を下へ移動',
  countsAsSales: '売上に含める',
  countsAsSalesHint: 'このステータスの注文を、売上と顧客の累計に含めます。',
  notSales: '売上に含めない',
  finished: '完了',
  finishedHint: 'このステータスの注文は納期超過にならず、リマインダーも取り消されます。',
  replaceTitle: '移動先を選ぶ',
  replaceMessage_other:
    '「{{name}}」を削除し、{{count, number}}件の注文を次のステータスに移します。',
  replaceUnusedMessage:
    '「{{name}}」を削除します。ほかの端末や「最近削除した項目」から戻った注文は、次のステータスになります。',
  updatingOrders: '注文を更新しています…',
  colors: {
    blue: '青',
    amber: '黄',
    green: '緑',
    gray: 'グレー',
    red: '赤',
    orange: 'オレンジ',
    teal: '青緑',
    purple: '紫',
    pink: 'ピンク',
    brown: '茶',
  },
};
