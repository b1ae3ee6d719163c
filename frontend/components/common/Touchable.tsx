import type { ReactNode, Ref } from 'react';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

export type TouchableProps = Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | `on${string}Press${string}`
> & {
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
};

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** Anything pressable: a button unless given another role. */
export function Touchable({ children, style, onPress, role = 'button', ...props }: TouchableProps) {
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
      onPress={() => onPress?.()}
      style={[style, props.disabled && { opacity: 0.45 }]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
