import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
};

const TOGGLES = ['checkbox', 'radio', 'switch'];

/** Anything pressable: a button unless given another role, tinted while hovered or pressed. */
export function Touchable({ children, style, onPress, role = 'button', ...props }: TouchableProps) {
  const { colors } = useAppTheme();
  const { borderRadius } = StyleSheet.flatten(style) ?? {};
  // In a browser the space bar presses only buttons, but people expect it to flip toggles too.
  const spaceBar = TOGGLES.includes(role) && {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      {...props}
      {...spaceBar}
      role={role}
      onPress={() => onPress?.()}
      style={[style, props.disabled && { opacity: 0.45 }]}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                StyleSheet.absoluteFill,
                {
                  borderRadius,
                  backgroundColor: colors.onSurface,
                  opacity: pressed ? 0.12 : 0.05,
                  pointerEvents: 'none',
                },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}
