import type { importSources as englishImportSources } from '../en/importSources';

export const importSources: typeof englishImportSources = {
  etsy: {
    name: 'Etsy',
    contents: '注文とその顧客',
    step1: 'Etsy.comでショップマネージャーを開き、設定からオプションへ進みます。',
    step2: 'データのダウンロードで、CSVの種類を「Order Items」にして年を選びます。',
    step3: 'CSVファイルをダウンロードし、この端末に保存します。',
  },
  shopify: {
    name: 'Shopify',
    contents: '注文・顧客・商品',
    step1: 'Shopifyの管理画面で、注文管理・顧客管理・商品管理のいずれかを開きます。',
    step2: '「エクスポート」から対象を選び、CSVファイルで書き出します。',
    step3: 'ファイルをこの端末に保存します。件数が多い場合はメールで届きます。',
  },
  minne: {
    name: 'minne',
    contents: '注文とその顧客',
    step1: 'ブラウザでminneにログインし、売れた作品の一覧を開きます。',
    step2: '期間を選び、注文データをCSVでダウンロードします。',
    step3: 'ファイルを編集せずに、この端末に保存します。',
  },
  creema: {
    name: 'Creema',
    contents: '注文とその顧客',
    step1: 'ブラウザでCreemaにログインし、取引の一覧を開きます。',
    step2: '注文データをCSVでダウンロードします。売上明細は取り込めません。',
    step3: 'ファイルを編集せずに、この端末に保存します。',
  },
  spreadsheet: {
    name: 'その他のCSV',
    contents: 'Excel、Numbers、Googleスプレッドシート、BASE、STORES',
    step1: '各列に見出しを付け、明細・顧客・商品を1行に1件ずつ入力します。',
    step2: '表をCSV形式で保存するか、書き出します。',
    step3: 'ここでファイルを選び、列を割り当てます。',
  },
};
