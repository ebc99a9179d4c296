import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderRow } from '../../../components/OrderRow';
import type { OrderSummary } from '../../../database/queries/orderLists';
import type { Status } from '../../../domain/entities';
import type { ListRowProps } from '../../../ui/ListRow';
import { SwipeAction } from '../../../ui/SwipeAction';
import { Text } from '../../../ui/Text';
import { useTint } from '../../../ui/theme/tint';
import { spacing } from '../../../ui/theme/tokens';

interface SwipeableOrderRowProps extends Pick<ListRowProps, 'isHighlighted' | 'isChecked'> {
  order: OrderSummary;
  isInDeadlineSection: boolean;
  /** The status that a swipe moves the order to. Without it, the row does not swipe. */
  nextStatus: Status | undefined;
  onPress: (order: OrderSummary) => void;
  onAdvance: (order: OrderSummary) => void;
}

/**
 * Has one structure whether or not it swipes, so the list can recycle any row for any order. Props
 * are compared by value, because each search returns new objects for the orders that still match.
 */
export const SwipeableOrderRow = memo(function SwipeableOrderRow(
  props: SwipeableOrderRowProps,
): ReactElement {
  const { order, nextStatus, onPress, onAdvance, ...row } = props;
  const { t } = useTranslation();
  const advanceOrder = (): void => onAdvance(order);
  return (
    <SwipeAction
      hint={nextStatus && <NextStatusHint status={nextStatus} />}
      onTrigger={advanceOrder}
    >
      {(isSwiping) => (
        <OrderRow
          {...row}
          order={order}
          onPress={isSwiping ? noop : () => onPress(order)}
          accessibilityActions={
            nextStatus && [
              { name: 'advance', label: t('orders.moveTo', { status: nextStatus.name }) },
            ]
          }
          onAccessibilityAction={nextStatus && advanceOrder}
        />
      )}
    </SwipeAction>
  );
}, isEqual);

function NextStatusHint({ status }: { status: Status }): ReactElement {
  const tint = useTint(status.color);
  return (
    <View style={[styles.hint, { backgroundColor: tint.fill }]}>
      <ArrowRight color={tint.text} size={20} />
      <Text
        variant="footnote"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={{ color: tint.text }}
      >
        {status.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    flex: 1,
    paddingHorizontal: spacing.lg,
  },
});
