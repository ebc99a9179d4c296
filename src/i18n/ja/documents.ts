import type { documents as english } from '../en/documents';
import type { JapaneseText } from '../japaneseText';

export const documents: JapaneseText<typeof english> = {
  title: '書類',
  packingSlips: '納品書',
  kinds: {
    packingSlip: '納品書',
    invoice: '請求書',
    receipt: '領収書',
  },
  preview: '書類のプレビュー',
  number: '書類番号',
  numberValue: 'No. {{documentNumber}}',
  duplicateNumber: 'この番号はほかの注文で使われています。',
  language: '言語',
  addSender: '差出人を登録',
  editSender: '差出人',
  documentCount_other: '{{count, number}}件',
  partialPreview_other: '{{count, number}}件中{{previewCount}}件を表示',
  noPaymentTitle: '入金がまだありません',
  noPaymentMessage: '領収書には入金額が記載されます。\n先に入金を記録してください。',
};
