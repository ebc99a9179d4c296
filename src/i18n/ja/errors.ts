import type { errors as english } from '../en/errors';
import type { JapaneseText } from '../japaneseText';

export const errors: JapaneseText<typeof english> = {
  loadTitle: '読み込めませんでした',
  loadMessage: 'データは変更されていません。\nもう一度お試しください。',
  unexpected: '処理できませんでした。データは変更されていません。もう一度お試しください。',
  storageFull: '端末の空き容量が足りず、保存できませんでした。空きを増やしてお試しください。',
  open: {
    title: 'データを開けませんでした',
    message:
      'データは変更されていません。端末の空き容量を確認して、もう一度お試しください。アプリを削除するとデータも消えるため、削除しないでください。',
  },
  newerVersion: {
    title: 'アプリを更新してください',
    message:
      'このデータは新しいバージョンのCreator Ordersで保存されています。データは変更されていません。',
  },
  crash: {
    title: '問題が発生しました',
    message: '保存済みのデータに影響はありません。',
  },
  validation: {
    required: '入力してください。',
    nameTooLong: '{{maxNameLength}}文字以内で入力してください。',
    duplicateStatusName: '同じ名前のステータスがすでにあります。',
    textTooLong: '{{maxTextLength}}文字以内で入力してください。',
    notesTooLong: '{{maxNotesLength}}文字以内で入力してください。',
    tooManyItems: '1件の注文に追加できる明細は{{maxItemCount}}件までです。',
    invalidQuantity: '数量は1〜{{maxQuantity}}で入力してください。',
    invalidAmount: '金額は「{{exampleAmount}}」のように入力してください。',
    amountOutOfRange: '{{maxAmount}}以下の金額を入力してください。',
    amountNotPositive: '0より大きい金額を入力してください。',
    invalidEmail: 'name@example.com の形式で入力してください。',
    invalidPostalCode: '数字とハイフンのみで入力してください。',
    invalidInternationalPostalCode: '英数字、スペース、ハイフンのみで入力してください。',
    invalidValue: '入力内容を確認してください。',
  },
  refusals: {
    recordErased: 'この項目は完全に削除されているため、保存できません。',
    statusDeleted: 'そのステータスは削除されています。別のステータスを選んでください。',
    lastStatus: '最後のステータスは削除できません。先に別のステータスを追加してください。',
    currencyChanged: '通貨が変更されました。金額を確認して、もう一度お試しください。',
    currencyDecimalsDiffer:
      '小数点以下の桁数が異なる通貨には変更できません。金額が変わってしまいます。',
    orderLimitReached: '無料プランで登録できる注文は{{orderLimit}}件までです。',
    photoLimitReached: '写真は{{photoLimit}}枚まで追加できます。',
    reminderInPast: '現在より後の日時を選んでください。',
    reminderOrderClosed: '完了した注文にはリマインダーを設定できません。',
    reminderLimitReached: 'リマインダーは1件の注文につき{{reminderLimit}}件までです。',
    freeReminderLimitReached: '2件目以降のリマインダーにはProが必要です。',
    customReminderNeedsPro: 'カスタムリマインダーにはProが必要です。',
  },
};
