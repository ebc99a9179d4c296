import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductLine } from '../../../components/ProductLine';
import { calculateItemTotal } from '../../../domain/orderTotal';
import { useFormatters } from '../../../state/settings';
import { Card, CardContent } from '../../../ui/Card';
import { SplitRow } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { OrderTotalRow } from '../OrderTotalRow';
import type { OrderContent } from './loadOrderContent';
import { OrderPayments } from './OrderPayments';

export function OrderItemsCard({
  detail,
  payments,
}: Pick<OrderContent, 'detail' | 'payments'>): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatters();
  const { shippingFee, discount } = detail.order;

  return (
    <Card>
      {detail.items.map((item) => (
        <CardContent key={item.id}>
          <ProductLine
            productId={item.productId}
            name={item.name}
            showsFullName
            description={`${formatNumber(item.quantity)} × ${formatMoney(item.unitPrice)}`}
            value={formatMoney(calculateItemTotal(item))}
          />
        </CardContent>
      ))}
      <CardContent style={styles.totals}>
        {shippingFee > 0 && (
          <Adjustment label={t('orders.fields.shippingFee')} value={formatMoney(shippingFee)} />
        )}
        {discount > 0 && (
          <Adjustment label={t('orders.fields.discount')} value={`−${formatMoney(discount)}`} />
        )}
        <OrderTotalRow total={detail.total} />
      </CardContent>
      <OrderPayments detail={detail} payments={payments} />
    </Card>
  );
}

function Adjustment({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <SplitRow
      leading={
        <Text variant="callout" color="secondaryText">
          {label}
        </Text>
      }
      trailing={
        <Text variant="callout" color="secondaryText" isTabular>
          {value}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.xs } });
