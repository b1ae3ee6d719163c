import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { usePressGuard } from '../../hooks/usePressGuard';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | `on${string}Press${string}`
> & {
  onPress?: () => void;
  /** A keypad's key takes presses as fast as they come. */
  repeats?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
};

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** Anything pressable: a button unless given another role. */
export function Touchable({
  children,
  style,
  onPress,
  repeats,
  role = 'button',
  ...props
}: TouchableProps) {
  // In a browser the space bar presses only buttons, but people expect it to flip toggles too.
  const spaceBar = TOGGLES.includes(role) && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <TouchableRipple
      // Keeps the ripple inside rounded corners.
      borderless
      {...props}
      {...spaceBar}
      role={role}
      // With no handler Paper disables the control, which would then lose the keyboard's focus.
      onPress={usePressGuard(onPress, repeats)}
      style={[style, props.disabled && { opacity: 0.45 }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
