import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { usePress } from './usePress';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  /** May return a promise; see `usePress`. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((busy: boolean) => ReactNode);
}

export function Touchable({ onPress, style, children, disabled, role = 'button', ...rest }: TouchableProps) {
  const { press, busy } = usePress(onPress);
  return (
    <Pressable
      role={role}
      disabled={disabled}
      aria-busy={busy}
      onPress={() => press()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
