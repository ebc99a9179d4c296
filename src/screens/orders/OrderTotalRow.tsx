import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MinorUnits } from '../../domain/entities';
import { useFormatters } from '../../state/settings';
import { Figure } from '../../ui/Figure';
import { SplitRow } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function OrderTotalRow({ total }: { total: MinorUnits }): ReactElement {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(total);
  return (
    <View accessible aria-label={`${t('orders.total')}, ${amount}`}>
      <SplitRow
        leading={<Text variant="heading">{t('orders.total')}</Text>}
        trailing={<Figure variant="heading">{amount}</Figure>}
      />
    </View>
  );
}
