import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { OrderRow } from '../../../components/OrderRow';
import type { OrderSummary } from '../../../database/queries/orderLists';
import type { Status } from '../../../domain/entities';
import type { ListRowState } from '../../../ui/ListRow';
import { Text } from '../../../ui/Text';
import { useTint } from '../../../ui/theme/tint';
import { spacing } from '../../../ui/theme/tokens';

const ACTION_WIDTH = 150;

interface SwipeableOrderRowProps extends ListRowState {
  order: OrderSummary;
  /** The status that a swipe moves the order to. Without it, the row does not swipe. */
  nextStatus: Status | undefined;
  onAdvance: () => void;
}

export function SwipeableOrderRow(props: SwipeableOrderRowProps): ReactElement {
  const { nextStatus, onAdvance, ...row } = props;
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  // With a mouse, releasing a dragged row also counts as a press.
  const isDragged = useRef(false);
  if (!nextStatus) return <OrderRow {...row} />;

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH * 0.6}
      overshootRight={false}
      enableTrackpadTwoFingerGesture
      renderRightActions={() => <NextStatusHint status={nextStatus} />}
      onSwipeableOpenStartDrag={() => {
        isDragged.current = true;
      }}
      onSwipeableClose={() => {
        isDragged.current = false;
      }}
      onSwipeableWillOpen={() => {
        swipeable.current?.close();
        onAdvance();
      }}
    >
      <OrderRow
        {...row}
        onPress={() => {
          if (!isDragged.current) row.onPress();
        }}
        accessibilityActions={[
          { name: 'advance', label: t('orders.moveTo', { status: nextStatus.name }) },
        ]}
        onAccessibilityAction={onAdvance}
      />
    </Swipeable>
  );
}

function NextStatusHint({ status }: { status: Status }): ReactElement {
  const tint = useTint(status.color);
  return (
    <View aria-hidden style={[styles.hint, { backgroundColor: tint.fill }]}>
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
    alignItems: 'center',
    justifyContent: 'center',
    width: ACTION_WIDTH,
    padding: spacing.sm,
  },
});
