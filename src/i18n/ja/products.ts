import type { products as english } from '../en/products';
import type { JapaneseText } from '../japaneseText';

export const products: JapaneseText<typeof english> = {
  title: '商品',
  new: '新しい商品',
  add: '商品を追加',
  edit: '商品を編集',
  delete: '商品を削除',
  deleteMessage:
    'この商品を含む注文は変わりません。{{dayCount}}日以内なら「最近削除した項目」から復元できます。',
  search: '商品を検索',
  emptyTitle: '商品はまだありません',
  emptyMessage: '作品やサービスを登録すると、\n注文に価格が自動で入ります。',
  noSelection: '商品を選んでください',
  inactive: '販売停止中',
  inactiveMessage: '販売停止中のため、注文の明細を追加するときの候補には表示されません。',
  activeHint: '注文の明細の候補に表示します',
  revenue: '売上',
  sold: '販売数',
  orders: 'この商品を含む注文',
  fields: {
    name: '商品名',
    unitPrice: '単価',
    unitCost: '原価',
    sku: '品番（SKU）',
    category: 'カテゴリ',
    stockNote: '在庫メモ',
    active: '販売中',
  },
};
