import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  readonly gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  readonly fill?: boolean;
}

/** Children one above the other. */
export function Stack({ gap, fill, style, ...rest }: LayoutProps) {
  return <View {...rest} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

interface InlineProps extends LayoutProps {
  /** Pushes the first and last child to the two ends. */
  readonly spread?: boolean;
  readonly wrap?: boolean;
  /** Makes the children equally tall, instead of centring them. */
  readonly stretch?: boolean;
}

/** Children side by side. */
export function Inline({ gap = 'sm', spread, wrap, stretch, style, ...rest }: InlineProps) {
  const arrangement = [
    styles.inline,
    spread && styles.spread,
    wrap && styles.wrap,
    stretch && styles.stretch,
  ];
  return <Stack {...rest} style={[arrangement, { columnGap: space[gap] }, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  stretch: { alignItems: 'stretch' },
});
