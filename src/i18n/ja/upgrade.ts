import type { upgrade as english } from '../en/upgrade';
import type { JapaneseText } from '../japaneseText';

export const upgrade: JapaneseText<typeof english> = {
  pro: 'Creator Orders Pro',
  upgradeOrRestore: 'Proの購入・復元',
  usage: '無料の注文枠 {{orderCount}}/{{orderLimit}}件を使用中',
  usageOverLimit: '注文{{orderCount}}件（無料枠の{{orderLimit}}件を超えています）',
  general: {
    title: 'Proでもっと自由に',
    message: '一度の購入でずっと使えます。月額料金はありません。',
  },
  orderLimitReached: {
    title: '注文を無制限に',
    message:
      '無料プランで登録できる注文は{{orderLimit}}件までです。Proは一度の購入でずっと使えます。',
  },
  freeReminderLimitReached: {
    title: '納期を逃さないために',
    message: '無料プランのリマインダーは1件の注文につき1件です。Proは一度の購入でずっと使えます。',
  },
  customReminderNeedsPro: {
    title: 'どんな予定もお知らせ',
    message: 'カスタムリマインダーはProの機能です。一度の購入でずっと使えます。',
  },
  alreadyPro: {
    title: 'Proをご利用中です',
    message: 'ありがとうございます。すべての機能をお使いいただけます。',
  },
  features: {
    orders: {
      title: '注文数が無制限',
      message: 'これまでの注文をすべて残せます',
    },
    reminders: {
      title: 'リマインダーを注文ごとに{{reminderLimit}}件まで',
      message: '1週間前、前日、当日の朝にも',
    },
    customReminders: {
      title: 'カスタムリマインダー',
      message: '好きなタイトルと日時で',
    },
  },
  buy: '{{price}}で購入',
  loadingPrice: '価格を取得中',
  restore: '購入を復元',
  unlocked: 'Proが有効になりました。ありがとうございます！',
  refused: '購入できませんでした：{{message}}',
  storeUnreachable: 'ストアに接続できません。通信状況を確認して、もう一度お試しください。',
  cancelled: '購入をキャンセルしました。料金は発生していません。',
  awaitingApproval: '購入は承認待ちです。承認されるとProが有効になります。',
  nothingToRestore: 'このストアアカウントに購入履歴は見つかりませんでした。',
};
