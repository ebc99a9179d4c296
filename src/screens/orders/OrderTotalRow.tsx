import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MinorUnits } from '../../domain/entities';
import { useFormatters } from '../../state/settings';
import { SplitRow } from '../../ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '../../ui/Text';

/** A longer amount grows less with the text size, so that it does not break between its digits. */
const MAX_FULL_SCALE_LENGTH = 12;

export function OrderTotalRow({ total }: { total: MinorUnits }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(total);
  return (
    <View accessible aria-label={`${t('orders.total')}, ${amount}`}>
      <SplitRow
        leading={<Text variant="heading">{t('orders.total')}</Text>}
        trailing={
          <Text
            variant="heading"
            isTabular
            maxFontSizeMultiplier={
              amount.length > MAX_FULL_SCALE_LENGTH ? LIMITED_FONT_SCALE : undefined
            }
          >
            {amount}
          </Text>
        }
      />
    </View>
  );
}
