import { noop } from 'es-toolkit/function/noop';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderRow } from '../../../components/OrderRow';
import type { OrderSummary } from '../../../database/queries/orderLists';
import type { Status } from '../../../domain/entities';
import type { ListRowState } from '../../../ui/ListRow';
import { SwipeAction } from '../../../ui/SwipeAction';
import { Text } from '../../../ui/Text';
import { useTint } from '../../../ui/theme/tint';
import { spacing } from '../../../ui/theme/tokens';

interface SwipeableOrderRowProps extends ListRowState {
  order: OrderSummary;
  /** The status that a swipe moves the order to. Without it, the row does not swipe. */
  nextStatus: Status | undefined;
  onAdvance: () => void;
}

export function SwipeableOrderRow(props: SwipeableOrderRowProps): ReactElement {
  const { nextStatus, onAdvance, ...row } = props;
  const { t } = useTranslation();
  if (!nextStatus) return <OrderRow {...row} />;

  return (
    <SwipeAction hint={<NextStatusHint status={nextStatus} />} onTrigger={onAdvance}>
      {(isSwiping) => (
        <OrderRow
          {...row}
          onPress={isSwiping ? noop : row.onPress}
          accessibilityActions={[
            { name: 'advance', label: t('orders.moveTo', { status: nextStatus.name }) },
          ]}
          onAccessibilityAction={onAdvance}
        />
      )}
    </SwipeAction>
  );
}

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
