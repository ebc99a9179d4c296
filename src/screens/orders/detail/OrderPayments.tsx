import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetail } from '../../../database/queries/orders';
import { toLocalTimestamp } from '../../../domain/dates';
import { calculateBalance } from '../../../domain/payments';
import { useAppNavigation } from '../../../navigation/routes';
import { useNow } from '../../../state/currentTime';
import { useFormatters } from '../../../state/settings';
import { TextButton } from '../../../ui/Button';
import { CardContent } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Chevron } from '../../../ui/Row';
import { HStack, SplitRow, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import type { OrderContent } from './loadOrderContent';

/** Only "Record payment" until the order has a payment; then also its balance and its payments. */
export function OrderPayments({
  detail,
  payments,
}: Pick<OrderContent, 'detail' | 'payments'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatShortDate } = useFormatters();
  const now = useNow();
  const orderId = detail.order.id;
  const recordButton = (
    <TextButton
      label={t('payments.record')}
      onPress={() => navigation.navigate('PaymentForm', { orderId })}
    />
  );

  if (detail.paidAmount === 0) {
    return <CardContent style={styles.recordOnly}>{recordButton}</CardContent>;
  }
  return (
    <CardContent style={styles.payments}>
      <SplitRow
        minLeadingWidth="50%"
        leading={<Balance detail={detail} />}
        trailing={recordButton}
      />
      {payments.map(({ id, amount, paymentDate, paymentMethod }) => (
        <Touchable key={id} onPress={() => navigation.navigate('PaymentForm', { id, orderId })}>
          <HStack gap="xs" style={styles.payment}>
            <View style={styles.paymentText}>
              <SplitRow
                leading={
                  <Text variant="callout" color="secondaryText">
                    {`${formatShortDate(toLocalTimestamp(paymentDate), now)} · ${t(`payments.methods.${paymentMethod}`)}`}
                  </Text>
                }
                trailing={
                  <Text variant="callout" color="secondaryText" isTabular>
                    {formatMoney(amount)}
                  </Text>
                }
              />
            </View>
            <Chevron />
          </HStack>
        </Touchable>
      ))}
    </CardContent>
  );
}

function Balance({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balance = calculateBalance(detail);
  const amount = formatMoney(Math.abs(balance));
  const text =
    balance === 0
      ? t('payments.paidInFull')
      : t(balance > 0 ? 'payments.stillDue' : 'payments.overpaid', { amount });
  return (
    <VStack gap="xs" style={styles.balance}>
      <Text variant="callout" weight="medium" color={balance === 0 ? 'success' : 'text'} isTabular>
        {text}
      </Text>
      <ProgressBar
        fraction={detail.paidAmount / detail.total}
        color={balance > 0 ? 'accent' : 'success'}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  recordOnly: { alignItems: 'flex-start', paddingVertical: 2 },
  payments: { paddingTop: spacing.sm, paddingBottom: 0 },
  balance: { marginEnd: spacing.md },
  payment: { minHeight: MIN_TOUCH_SIZE, marginEnd: -spacing.xs },
  paymentText: { flex: 1 },
});
