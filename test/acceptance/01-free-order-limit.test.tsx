import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressControl } from '../helpers/app';
import { listRows } from '../helpers/csvFiles';
import { findHeading } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

/** The test submits the order form 30 times. */
const TIMEOUT_MS = 600_000;

test(
  'after 30 orders on the free tier, "+" opens the Upgrade sheet and creates no order',
  async () => {
    const context = await createTestContext();
    await launchApp(context);
    for (let number = 1; number <= 30; number += 1) {
      await pressControl('New order');
      await enterText('Title', `Order ${number}`);
      await pressControl('Save');
      await screen.findByLabelText(`All, ${number}`);
    }

    await pressControl('New order');

    expect(await findHeading('Room for every order')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title', { includeHiddenElements: true })).toBeNull();
    expect(await listRows(context, 'orders')).toHaveLength(30);
  },
  TIMEOUT_MS,
);
