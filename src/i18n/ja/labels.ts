import type { labels as english } from '../en/labels';
import type { JapaneseText } from '../japaneseText';

export const labels: JapaneseText<typeof english> = {
  title: 'ラベルを印刷',
  short: 'ラベル',
  printAddress: '宛名を印刷',
  savePdf: 'PDFで保存',
  needsAddress: '住所を追加するとラベルを印刷できます',
  needsCustomer: '顧客を選ぶとラベルを印刷できます',
  needsSender: '先に差出人を登録してください',
  emptyTitle: '印刷できるラベルがありません',
  leftOut: '印刷されない宛先',
  layout: '用紙',
  single: 'ラベル1枚',
  sheet: '{{paper}}・{{labelCount}}面',
  includeSender: '差出人を含める',
  senderDoesNotFit: 'このラベルには差出人が入りません',
  alignment: '印刷位置の調整',
  alignmentHint:
    '片面・倍率100%で印刷してください。文字がラベルからずれる場合は、ここで調整できます。',
  offset: {
    x: {
      label: '右へ',
      decrease: '文字を左へ動かす',
      increase: '文字を右へ動かす',
    },
    y: {
      label: '下へ',
      decrease: '文字を上へ動かす',
      increase: '文字を下へ動かす',
    },
  },
  labelNumber: 'ラベル{{number}}',
  labelCount_other: 'ラベル{{count, number}}枚',
  oneSheet: '1シート',
  sheetPosition: '{{number}}/{{pageCount}}シート',
  skipped: '使用済み',
  empty: '空き',
  tapToStart: 'タップしたラベルから印刷を始めます。',
  startHere: 'このラベルから印刷を始めます',
};
