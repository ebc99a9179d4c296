import type { calendar as english } from '../en/calendar';
import type { JapaneseText } from '../japaneseText';

export const calendar: JapaneseText<typeof english> = {
  title: 'カレンダー',
  newOrder: '注文を追加',
  nothingDue: 'この日が納期の注文はありません。',
};
