import { screen } from '@testing-library/react-native';

import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import { enterText, getFieldError, launchApp, openTab, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

function createJapaneseContext() {
  return createTestContext({ locale: JAPAN_LOCALE });
}

test('the five tabs follow the language of the device', async () => {
  await launchApp(await createJapaneseContext());

  const buttonNames = screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel);

  expect(buttonNames.slice(-5)).toEqual(['注文', '顧客', '商品', '売上', '設定']);
});

test('an order typed with full-width digits is listed in yen, in a Japanese status', async () => {
  await launchApp(await createJapaneseContext());
  await pressControl('新しい注文');

  await enterText('タイトル', '湯のみ');
  await pressControl('明細を追加');
  await pressControl('自由に入力');
  await enterText('明細1の品名', '茶碗');
  await enterText('茶碗の単価', '５０００');
  await enterText('茶碗の数量', '２');
  await pressControl('保存');

  expect(screen.getByRole('button', { name: /湯のみ/ })).toHaveTextContent(/¥10,000.*受付済み/);
});

test('a deadline is written as a Japanese date', async () => {
  const context = await createJapaneseContext();
  await createOrder(context, { deadline: parseLocalTime('2026-10-16T17:00') });

  await launchApp(context);

  expect(screen.getByText('納期 10月16日(金)')).toBeOnTheScreen();
});

test('a validation error is in Japanese', async () => {
  await launchApp(await createJapaneseContext());
  await pressControl('新しい注文');

  await pressControl('保存');

  expect(getFieldError('タイトル')).toHaveTextContent('入力してください。');
});

test('a Japanese address is entered from the postal code down', async () => {
  await launchApp(await createJapaneseContext());
  await openTab('顧客');

  await pressControl('顧客を追加');

  const inputs = screen.getAllByLabelText(/郵便番号|都道府県|市区町村|番地|建物名/);
  expect(inputs.map((input) => input.props['aria-label'])).toEqual([
    '郵便番号',
    '都道府県・州',
    '市区町村',
    '町名・番地',
    '建物名・部屋番号',
  ]);
});
