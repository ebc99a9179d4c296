import type { calendar as english } from '../en/calendar';
import type { JapaneseText } from '../japaneseText';

export const calendar: JapaneseText<typeof english> = {
  title: 'カレンダー',
  nothingDue: 'この日が納期の注文はありません。',
};
