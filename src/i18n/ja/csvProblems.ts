import type { csvProblems as englishCsvProblems } from '../en/csvProblems';

const AT_LINE = '{{fileName}}の{{lineNumber}}行目：';

export const csvProblems: typeof englishCsvProblems = {
  unreadableFile:
    '{{fileName}}を開けませんでした。クラウド上のファイルは、この端末にダウンロードしてからもう一度お試しください。',
  fileTooLarge:
    '{{fileName}}は大きすぎます。上限は展開後{{expected}}MBです。期間を短く区切って書き出してください。',
  tooManyRows: '{{fileName}}は{{expected}}行を超えています。期間を短く区切って書き出してください。',
  damagedZip:
    '{{fileName}}は途中で切れているか、壊れているか、パスワードで保護されています。もう一度ダウンロードするか、書き出し直してください。',
  notCsv:
    '{{fileName}}にCSVファイルが入っていません。ExcelやNumbersの書類は、CSV形式で保存してから選んでください。',
  severalFiles:
    '{{fileName}}には複数のCSVファイルが入っています。展開して1つずつ取り込んでください。このアプリのバックアップは「復元」から選んでください。',
  missingFile:
    'バックアップに{{fileName}}がありません。ZIPファイルを選ぶか、すべてのCSVファイルをまとめて選んでください。',
  duplicateFile:
    '{{fileName}}と{{value}}は同じ種類のデータです。1回分のバックアップだけを選んでください。',
  wrongEncoding:
    '{{fileName}}の文字を読み取れません。保存したときの文字コードを選んでください。日本語版のExcelでは通常Shift_JISです。',
  emptyFile: '{{fileName}}にデータの行がありません。期間を確かめて、書き出し直してください。',
  notBackup:
    '{{fileName}}はCreator Ordersのバックアップではありません。販売サイトのファイルやご自身の表は「取り込み」から選んでください。',
  wrongSource:
    '{{fileName}}には、この販売サイトのファイルにあるはずの列がありません。選んだ販売サイトを確かめるか、「その他のCSV」を選んでください。',
  etsyOrdersExport:
    '{{fileName}}はEtsyの「Orders」ファイルで、商品名が入っていません。「Order Items」をダウンロードしてください。',
  missingColumn: `${AT_LINE}「{{column}}」の列がありません。列を元に戻すか、書き出し直してください。`,
  duplicateColumn: `${AT_LINE}「{{column}}」の列が2つあります。片方を削除するか、名前を変えてください。`,
  truncatedFile: `${AT_LINE}ファイルがこの行の途中で終わっているか、引用符（"）が閉じていません。もう一度ダウンロードするか、書き出し直してください。`,
  brokenQuotes: `${AT_LINE}引用符（"）の位置が正しくないため、セルを区切れません。修正するか、書き出し直してください。`,
  ambiguousDate: `${AT_LINE}「{{column}}」の「{{value}}」は複数の日付に読めます。日付の並び順を選んでください。`,
  currencyDiffers:
    '{{fileName}}の通貨は{{value}}ですが、登録済みの金額は{{expected}}です。通貨の換算はできないため、{{expected}}のファイルを選んでください。',
  extraCells: `${AT_LINE}見出しよりセルの数が多くなっています。カンマを含む文字は引用符（"）で囲んでください。`,
  totalsRow: `${AT_LINE}合計の行のようなので、取り込みません。そうでない場合は、名前を変えてください。`,
  missingValue: `${AT_LINE}「{{column}}」が空欄です。入力するか、この行を削除してください。`,
  invalidValue: `${AT_LINE}「{{value}}」は「{{column}}」には使えません。ほかの行と同じ書き方に直してください。`,
  textTooLong: `${AT_LINE}「{{column}}」が{{expected}}文字を超えています。短くしてください。`,
  invalidAmount: `${AT_LINE}「{{column}}」の「{{value}}」は、この通貨の0以上の金額として読めません。{{expected}}のように入力してください。`,
  amountTooLarge: `${AT_LINE}「{{column}}」の「{{value}}」は上限の{{expected}}を超えています。金額を確かめるか、行を分けてください。`,
  invalidQuantity: `${AT_LINE}「{{column}}」の「{{value}}」は数量として読めません。1〜{{expected}}の整数にしてください。`,
  invalidDate: `${AT_LINE}「{{column}}」の「{{value}}」は日付として読めません。2026/03/31のように入力してください。`,
  invalidCurrency: `${AT_LINE}「{{column}}」の「{{value}}」は通貨として読めません。JPYのような3文字のコードにしてください。`,
  mixedCurrencies: `${AT_LINE}「{{column}}」の「{{value}}」は、ほかの行の通貨（{{expected}}）と異なります。換算するか、この行を削除してください。`,
  duplicateId: `${AT_LINE}ID「{{value}}」は前の行でも使われています。どちらかの行を削除してください。`,
  missingReference: `${AT_LINE}「{{column}}」の「{{value}}」が{{expected}}にありません。同じバックアップの、欠けていないファイルを選んでください。`,
  itemCountDiffers: `${AT_LINE}「{{column}}」は{{value}}ですが、order_items.csvにあるこの注文の明細は{{expected}}件です。ファイルが途中で切れている可能性があるため、元のバックアップを使ってください。ご自身で明細を変えた場合は、このセルを空欄にしてください。`,
  paymentCountDiffers: `${AT_LINE}「{{column}}」は{{value}}ですが、payments.csvにあるこの注文の入金は{{expected}}件です。ファイルが途中で切れている可能性があるため、元のバックアップを使ってください。ご自身で入金を変えた場合は、このセルを空欄にしてください。`,
  roundedOrderKey: `${AT_LINE}表計算アプリによって注文番号が「{{value}}」に丸められています。もう一度ダウンロードし、開かずに取り込んでください。`,
  conflictingValues: `${AT_LINE}「{{column}}」が「{{value}}」ですが、同じ注文の別の行では「{{expected}}」です。注文ごとに1つの値にしてください。`,
  tooManyItems: `${AT_LINE}この注文の明細は{{expected}}件を超えています。複数の注文に分けてください。`,
  noShippedStatus: `${AT_LINE}発送済みの注文ですが、完了扱いで売上に含めるステータスがありません。設定で追加してから、もう一度取り込んでください。`,
  noCancelledStatus: `${AT_LINE}キャンセルされた注文ですが、完了扱いで売上に含めないステータスがありません。設定で追加してから、もう一度取り込んでください。`,
  orderRejected: `${AT_LINE}同じ注文の{{value}}行目に問題があるため、取り込みません。その行を直してから、もう一度取り込んでください。`,
  totalDiffers: `${AT_LINE}「{{column}}」は{{value}}ですが、明細・送料・値引き・税の合計は{{expected}}です。明細のとおりに取り込むので、あとで注文を確かめてください。`,
};
