import type { trash as english } from '../en/trash';
import type { JapaneseText } from '../japaneseText';

export const trash: JapaneseText<typeof english> = {
  title: '最近削除した項目',
  confirmTitle: '「{{name}}」を削除しますか？',
  confirmMessage: '{{dayCount}}日以内なら、設定の「最近削除した項目」から復元できます。',
  deleted: '「{{name}}」を削除しました',
  restored: '「{{name}}」を復元しました',
  emptyTitle: '削除した項目はありません',
  explanation:
    '削除した注文・顧客・商品は{{dayCount}}日間ここに残り、その後は写真とともに完全に削除されます。',
  daysLeft_other: '残り{{count}}日',
  erase: '完全に削除',
  eraseTitle: '「{{name}}」を完全に削除しますか？',
  eraseMessage: '写真とともに、すべての端末から削除されます。元に戻すことはできません。',
  goneTitle: 'この項目は削除されました',
  goneMessage: '注文・顧客・商品は、設定の「最近削除した項目」から復元できます。',
};
