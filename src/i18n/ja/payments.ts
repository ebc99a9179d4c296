import type { payments as english } from '../en/payments';
import type { JapaneseText } from '../japaneseText';

export const payments: JapaneseText<typeof english> = {
  title: '入金',
  record: '入金を記録',
  edit: '入金を編集',
  remove: '入金を削除',
  removed: '入金を削除しました',
  amount: '金額',
  date: '入金日',
  method: '支払い方法',
  methods: {
    cash: '現金',
    card: 'カード',
    bankTransfer: '銀行振込',
    online: 'オンライン決済',
    other: 'その他',
  },
  paidOfTotal: '{{total}}のうち{{paid}}が入金済み',
  paidInFull: '全額入金済み',
  stillDue: '未入金 {{amount}}',
  overpaid: '過入金 {{amount}}',
  balanceDue: '未入金の注文',
  totalDue: '未入金の合計',
  allPaidTitle: 'すべて入金済みです',
  allPaidMessage: '未入金の注文はありません。',
  unusedTitle: '入金の記録はまだありません',
  unusedMessage: '注文に入金を記録すると、\n未入金の注文が表示されます。',
};
