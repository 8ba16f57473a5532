import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Inline } from './layout';
import { Text } from './Text';

/** Clears a tab bar or a screen's bottom buttons. */
const BOTTOM_OFFSET = 76;
const VISIBLE_MS = { good: 2500, bad: 5000 };

type ToastTone = keyof typeof VISIBLE_MS;

export function showToast(message: string, tone: ToastTone = 'good'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: VISIBLE_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastBody({ message = '', tone }: { message?: string; tone: ToastTone }) {
  const backgroundColor = useColors()[tone];
  return (
    <Inline role="status" style={[styles.body, { backgroundColor }]}>
      <Icon name={tone === 'bad' ? 'alert-circle' : 'checkmark-circle'} color="onMain" />
      <Text variant="strong" color="onMain" style={styles.message}>
        {message}
      </Text>
    </Inline>
  );
}

const CONFIG: ToastConfig = {
  good: ({ text1, isVisible }) => isVisible && <ToastBody message={text1} tone="good" />,
  bad: ({ text1, isVisible }) => isVisible && <ToastBody message={text1} tone="bad" />,
};

/** It lets presses through, so that it never holds up the next entry. */
export function AppToast() {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]} pointerEvents="none">
      <Toast
        config={CONFIG}
        type="good"
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden' },
  body: {
    maxWidth: '90%',
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
