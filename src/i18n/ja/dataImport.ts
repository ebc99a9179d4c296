import type { dataImport as english } from '../en/dataImport';
import type { JapaneseText } from '../japaneseText';

export const dataImport: JapaneseText<typeof english> = {
  title: '取り込み',
  fromMarketplace: '販売サイトから取り込む',
  chooseSource: '取り込み元を選んでください',
  sourceHint: '同じファイルをもう一度取り込んでも重複せず、編集した内容も残ります。',
  previewFirst: '追加する前に、内容を確認できます。',
  chooseFile: 'ファイルを選ぶ',
  recordType: '取り込む内容',
  matchColumns: '列の割り当て',
  columnNumber: '{{number}}列目',
  missingFields: '列を選んでください：{{fields}}',
  preview: '内容を確認',
  newCustomers: '新しい顧客',
  withinLimit_other: '無料の注文枠の残り{{remainingOrderCount}}件のうち、{{count}}件を使います。',
  overLimit_other:
    '無料の注文枠（{{orderLimit}}件）の残りは{{remainingOrderCount}}件です。{{count, number}}件を取り込むにはProが必要です。',
  skipped_other: '{{count, number}}件は登録済みのため、スキップします。',
  omittedTax: '税額は取り込みません。{{amount}}は合計に含まれていません。',
  sections: {
    rejectedRows: '取り込めない行',
    notices: '確認が必要な注文',
    orders: '追加する注文',
    customers: '追加する顧客',
    products: '追加する商品',
  },
  import: {
    orders_other: '注文{{count, number}}件を取り込む',
    customers_other: '顧客{{count, number}}件を取り込む',
    products_other: '商品{{count, number}}件を取り込む',
  },
  switchAndImport: '通貨を変更して取り込む',
  nothingNew: '新しく取り込むものはありません',
  done: '取り込みました',
};
