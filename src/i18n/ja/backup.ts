import type { backup as english } from '../en/backup';
import type { JapaneseText } from '../japaneseText';

export const backup: JapaneseText<typeof english> = {
  title: 'バックアップと復元',
  export: 'CSVバックアップを書き出す',
  exportDescription: 'CSVファイルをZIPにまとめます',
  exportHint:
    '注文・入金・顧客・商品・ステータスが含まれます。写真・リマインダー・差出人は含まれません。',
  exporting: 'バックアップを作成中',
  restore: 'バックアップから復元',
  restoreDescription: '機種変更のときにも使えます',
  restoreIntroduction:
    'ZIPファイル、またはその中のCSVファイルを選んでください。復元する前に内容を確認できます。',
  chooseFiles: 'バックアップを選ぶ',
  working: 'ファイルを処理中',
  found: 'バックアップの内容',
  currencySwitch: 'このファイルの通貨は{{to}}です。アプリの通貨を{{from}}から{{to}}に変更します。',
  matches_other: '{{count, number}}件はすでに登録されています',
  matchesHint:
    'どちらを選んでも、足りない項目や削除した項目は戻り、バックアップにない項目はそのまま残ります。',
  skip: {
    title: 'スキップ',
    message: 'この端末の内容を残します',
  },
  replace: {
    title: '置き換える',
    message: 'バックアップの内容で上書きします',
  },
  restoreNow: '復元する',
  restored: '復元しました',
  alreadyHere: 'すべて登録済みでした。',
  refusedTitle: 'このファイルは使えません',
  chooseAnother: '別のファイルを選ぶ',
  nothingChanged: 'データは変更されていません。',
  questions: {
    encoding: 'ファイルの文字コードを選んでください',
    dateOrder: 'どちらの日付ですか？',
  },
  encodings: {
    'utf-8': {
      name: 'UTF-8',
      hint: '多くのアプリやサイト',
    },
    shift_jis: {
      name: 'Shift_JIS',
      hint: '日本語版Excel、Creema、BASE、STORES',
    },
    'windows-1252': {
      name: 'Windows-1252',
      hint: '英語・欧州言語版のExcel',
    },
    'utf-16': {
      name: 'UTF-16',
      hint: 'Excelの「Unicodeテキスト」',
    },
  },
};
