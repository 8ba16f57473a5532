import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TOUCH_SIZE } from '../theme/tokens';

export interface TappableProps {
  /** What a screen reader says. */
  readonly label: string;
  readonly onPress: () => void;
  readonly role?: 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';
  readonly isOn?: boolean;
  readonly isExpanded?: boolean;
  readonly disabled?: boolean;
  /** Takes no presses for a moment, without looking disabled. */
  readonly isInert?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  isOn,
  isExpanded,
  disabled,
  isInert,
  style,
  children,
}: TappableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'tab' ? undefined : isOn}
      aria-selected={role === 'tab' ? isOn : undefined}
      aria-expanded={isExpanded}
      disabled={disabled || isInert}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
