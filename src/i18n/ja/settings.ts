import type { settings as english } from '../en/settings';
import type { JapaneseText } from '../japaneseText';

export const settings: JapaneseText<typeof english> = {
  title: '設定',
  shop: 'ショップ',
  data: 'データ',
  currency: {
    title: '通貨',
    search: '通貨を検索',
    confirmTitle: '通貨を{{nextCurrency}}に変更しますか？',
    confirmMessage: '金額は換算されません。100 {{currency}}は100 {{nextCurrency}}になります。',
    confirm: '変更',
    limited: '登録済みの金額が変わらないよう、小数点以下の桁数が同じ通貨だけを選べます。',
    decimals: '小数点以下{{decimalCount}}桁',
  },
  sender: {
    title: '差出人',
    notSet: 'ラベルと書類に印刷します',
    name: '名前または屋号',
    hint: '書類と、差出人を含めたラベルに印刷されます。',
    footer: '書類のフッター',
    footerHint: '請求書・領収書・納品書の末尾に印刷されます。振込先やお礼の言葉にどうぞ。',
  },
  about: {
    title: 'このアプリとプライバシー',
    version: 'バージョン {{version}}',
    promise: 'データはあなたのものです',
    device: {
      title: 'アカウントもサーバーも不要',
      message: 'データはこの端末に保存され、オフラインでも使えます。',
    },
    cloud: {
      title: '同期はご自身のiCloudで',
      message: 'アクセスできるのはあなただけです。開発者が読むことはできません。',
    },
    tracking: {
      title: '情報は収集しません',
      message: 'アクセス解析、広告、トラッキングは一切ありません。',
    },
    export: {
      title: 'いつでも持ち出せます',
      message: '記録はいつでもCSVファイルに書き出せます。',
    },
  },
};
