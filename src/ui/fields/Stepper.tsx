import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '../Button';
import { Icon } from '../Icon';
import { useColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii } from '../theme/tokens';
import { Touchable } from '../Touchable';

type StepAction = Omit<ButtonAction, 'icon'> & { isDisabled?: boolean };

interface StepperProps {
  decrement: StepAction;
  increment: StepAction;
  /** The current value, as text or as an input. */
  children: ReactNode;
}

export function Stepper({ decrement, increment, children }: StepperProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.stepper}>
      <View style={[styles.background, { backgroundColor: colors.fill }]} />
      <StepButton icon={Minus} {...decrement} />
      <View>{children}</View>
      <StepButton icon={Plus} {...increment} />
    </View>
  );
}

function StepButton({
  label,
  icon,
  onPress,
  isDisabled,
}: StepAction & { icon: LucideIcon }): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={{ left: 4, right: 4 }}
      style={styles.button}
    >
      <Icon icon={icon} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start' },
  background: { ...StyleSheet.absoluteFill, marginVertical: 4, borderRadius: radii.control },
  button: { alignItems: 'center', justifyContent: 'center', width: 36, height: MIN_TOUCH_SIZE },
});
