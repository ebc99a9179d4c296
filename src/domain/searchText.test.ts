import { buildSearchKey, buildSortKey, extractDigits, normalizeSearchText } from './searchText';

function isMatch(query, fields) {
  return buildSearchKey(fields).includes(normalizeSearchText(query));
}

test.each([
  ['sakura', 'Sakura Crafts'],
  ['ＳＡＫＵＲＡ', 'Sakura Crafts'],
  ['sakuracrafts', 'Sakura Crafts'],
  ['見本　花子', '見本 花子'],
  ['みほん', 'ミホン'],
  ['ﾊﾞｯｸﾞ', 'バッグ'],
  ['ゔぁ', 'ヴァイオリン'],
  ['cafe\u0301', 'Café'],
  ['ΟΔΟΣ', 'οδοστρωμα'],
  ['istanbul', 'İstanbul'],
  ['STRASSE', 'Musterstraße'],
  ['o’neill', "O'Neill"],
  ["o'neill", 'O’Neill'],
])('%s matches %s', (query, text) => {
  expect(isMatch(query, [text])).toBe(true);
});

test.each([
  ['ハック', 'バッグ'],
  ['ハ', 'パン'],
  ['ビル', 'ビール'],
  ['%', 'バッグ'],
])('%s does not match %s', (query, text) => {
  expect(isMatch(query, [text])).toBe(false);
});

test.each(['mugred', 'mug\nred'])('%j does not match across two fields', (query) => {
  expect(isMatch(query, ['Mug', 'Red'])).toBe(false);
});

test('sort keys ignore case, accents and the kind of kana', () => {
  const names = ['ハナ', 'Zoe', 'Émile', 'はる', 'adam', 'あき'];

  names.sort((left, right) => (buildSortKey(left) < buildSortKey(right) ? -1 : 1));

  expect(names).toEqual(['adam', 'Émile', 'Zoe', 'あき', 'ハナ', 'はる']);
});

test('digits are extracted from a full-width telephone number', () => {
  expect(extractDigits('（０９０）0000-1234')).toBe('09000001234');
});

test('a query without accents equals the text with them', () => {
  expect(normalizeSearchText('elodie')).toBe(normalizeSearchText('Élodie'));
});
