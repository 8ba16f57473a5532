import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../theme/tokens';
import { useColors } from '../theme/useTheme';
import { Inline, Stack } from './layout';
import { Text } from './Text';

interface NoticeProps {
  readonly tone?: Tone;
  readonly text?: string;
  /** Lines of a label with its amount. */
  readonly figures?: readonly (readonly [label: string, amount: string] | false)[];
  readonly children?: ReactNode;
}

/** A tinted box that explains, warns or previews. */
export function Notice({ tone = 'quiet', text, figures = [], children }: NoticeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Stack
      gap="xs"
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.box, { backgroundColor }]}
    >
      {text ? <Text color={tone}>{text}</Text> : null}
      {figures.map(
        (figure) =>
          figure && (
            <Inline key={figure[0]}>
              <Text color={tone} style={styles.label}>
                {figure[0]}
              </Text>
              <Text color={tone} variant="strong" isFigure>
                {figure[1]}
              </Text>
            </Inline>
          ),
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { padding: space.md, borderRadius: radius.card },
  label: { flex: 1 },
});
