import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/services/settings/settings';
import {
  answerDialog,
  chooseOption,
  enterText,
  getFieldError,
  launchApp,
  openTab,
  pressControl,
} from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

describe('the currency', () => {
  async function openCurrencies({ hasAmounts }) {
    const context = await createTestContext();
    if (hasAmounts) await createOrder(context, { items: [{ unitPrice: 3400 }] });
    await launchApp(context);
    await openTab('Settings');
    await pressControl(/^Currency/);
    return context;
  }

  test('changes without a question while no amount is stored', async () => {
    await openCurrencies({ hasAmounts: false });

    await chooseOption(/JPY/);

    expect(screen.getByRole('button', { name: /^Currency/ })).toHaveTextContent(/JPY/);
  });

  test('is found by its name', async () => {
    await openCurrencies({ hasAmounts: false });

    await enterText('Search currencies', 'swiss');

    expect(screen.getByRole('radio', { name: /CHF/ })).toBeOnTheScreen();
  });

  test('changes after a confirmation, without converting the amounts', async () => {
    const context = await openCurrencies({ hasAmounts: true });

    await chooseOption(/EUR/);
    await answerDialog(context, 'Change');

    await openTab('Orders');
    expect(screen.getByRole('button', { name: /Mug set/ })).toHaveTextContent(/€34\.00/);
  });

  test('stays when the confirmation is cancelled', async () => {
    const context = await openCurrencies({ hasAmounts: true });

    await chooseOption(/EUR/);
    await answerDialog(context, 'Cancel');

    expect(screen.getByRole('button', { name: /^Currency/ })).toHaveTextContent(/USD/);
  });

  test('cannot change its number of decimals once amounts are stored, and says why', async () => {
    await openCurrencies({ hasAmounts: true });

    const yenOption = screen.getByRole('radio', { name: /JPY/ });

    expect(yenOption).toBeDisabled();
    expect(yenOption).toHaveTextContent(/Has 0 decimal places/);
  });
});

describe('the sender', () => {
  async function startSender() {
    const context = await createTestContext();
    await launchApp(context);
    await openTab('Settings');
    await pressControl(/^Sender address/);
    await enterText('Your name or shop name', 'Juniper Clay Studio');
    return context;
  }

  test('is stored with its address', async () => {
    const context = await startSender();

    await enterText('Postal code', '９７２１４');
    await enterText('Address', '215 Kiln Street\nPortland, OR');
    await pressControl('Save');

    expect(await getSettings(context)).toMatchObject({
      senderName: 'Juniper Clay Studio',
      senderPostalCode: '97214',
      senderAddress: '215 Kiln Street\nPortland, OR',
    });
  });

  test('is named in Settings once saved', async () => {
    await startSender();

    await pressControl('Save');

    const row = screen.getByRole('button', { name: /^Sender address/ });
    expect(row).toHaveTextContent(/Juniper Clay Studio/);
  });

  test('gets an error beside an invalid postal code', async () => {
    await startSender();

    await enterText('Postal code', 'K1A 0B1');
    await pressControl('Save');

    expect(getFieldError('Postal code')).toHaveTextContent('Use digits and a hyphen only.');
  });

  test('loses the error of a postal code with letters when the country uses them', async () => {
    await startSender();
    await enterText('Postal code', 'K1A 0B1');
    await pressControl('Save');

    await pressControl(/^Country/);
    await enterText('Search countries', 'Canada');
    await chooseOption(/Canada/);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is unchanged after Discard', async () => {
    const context = await startSender();

    await pressControl('Cancel');
    await answerDialog(context, 'Discard');

    expect(await getSettings(context)).toMatchObject({ senderName: '' });
  });
});
