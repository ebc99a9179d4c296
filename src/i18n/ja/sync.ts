import type { sync as english } from '../en/sync';
import type { JapaneseText } from '../japaneseText';

export const sync: JapaneseText<typeof english> = {
  title: 'iCloud同期',
  syncNow: '今すぐ同期',
  lastSync: '最終同期',
  never: '未同期',
  waiting: '送信待ちの変更',
  waitingCount_other: '{{count, number}}件が送信待ち',
  progress: {
    checking: '変更を確認しています',
    pull: '{{completedCount}}件を受信',
    push: '{{completedCount}}/{{totalCount}}件を送信',
    photos: '写真 {{completedCount}}/{{totalCount}}枚',
  },
  quarantined_other:
    'iCloud上の{{count, number}}件のデータを読み込めなかったため、保留にしています。そのほかは同期されています。',
  uploadData: 'この端末のデータをアップロード',
  uploadTitle: 'このiCloudアカウントにアップロードしますか？',
  uploadMessage: '注文・顧客・商品・写真が、アカウントにあるデータと統合されます。',
  upload: 'アップロード',
  useCurrency: '{{currency}}を使う',
  useCurrencyTitle: 'すべての端末で{{currency}}を使いますか？',
  useCurrencyMessage:
    '金額は換算されません。もう一方の通貨で入力した金額も{{currency}}として扱われるため、修正が必要です。',
  states: {
    starting: {
      title: 'iCloudを確認中',
      message: 'そのままお使いいただけます。',
    },
    syncing: {
      title: '同期中',
      message: 'そのままお使いいただけます。',
    },
    upToDate: {
      title: '最新の状態です',
      message: '記録と写真はご自身のiCloudに保存され、ほかの端末でも使えます。',
    },
    offline: {
      title: 'オフライン',
      message: '変更はこの端末に保存されています。オンラインになると同期されます。',
    },
    retrying: {
      title: 'iCloudが応答していません',
      message: '変更はこの端末に保存されています。しばらくしてから自動で再試行します。',
    },
    cloudOff: {
      title: 'クラウドはオフです',
      message:
        'データはこの端末にのみ保存されています。iPhone・iPad・Macでは、システムの設定でiCloudにサインインすると同期とバックアップができます。',
    },
    accountUnavailable: {
      title: 'アカウントの確認が必要です',
      message: 'システムの設定でApple Accountを確認してください。データはこの端末に残っています。',
    },
    storageFull: {
      title: 'iCloudの容量がいっぱいです',
      message: '変更はこの端末に保存されています。iCloudに空きができると送信されます。',
    },
    accountChanged: {
      title: 'iCloudアカウントが変わりました',
      message:
        '同期を一時停止しています。データはこの端末に残っており、新しいアカウントには送信していません。',
    },
    dataRemoved: {
      title: 'iCloudのデータが削除されました',
      message:
        '同期を一時停止しています。データはこの端末に残っており、もう一度アップロードできます。',
    },
    currencyMismatch: {
      title: '通貨が異なります',
      message:
        'この端末は{{deviceCurrency}}、iCloudのデータは{{cloudCurrency}}のため、同期を一時停止しています。',
    },
    updateRequired: {
      title: 'アプリの更新が必要です',
      message: 'ほかの端末で新しいバージョンが使われています。変更はこの端末に保存されています。',
    },
    configurationError: {
      title: '同期を利用できません',
      message:
        'このバージョンはiCloudの設定に問題があります。データはこの端末に残っています。アップデートをご確認ください。',
    },
  },
  replaced: {
    title: '上書きされた編集',
    explanation:
      '同じ項目を2台の端末で編集すると、新しいほうが残ります。もう一方は{{dayCount}}日間保管され、復元できます。',
    emptyTitle: '上書きされた編集はありません',
    editedAt: '{{time}}に編集',
    restoreNamed: '「{{name}}」を復元',
  },
};
