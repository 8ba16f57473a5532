import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from '../theme/tokens';
import { BENGALI_RUN, hasBengaliLetters, type TextVariant, TYPE_SCALE } from '../theme/typography';
import { useColors } from '../theme/useTheme';

export interface TextProps extends Omit<NativeTextProps, 'children'> {
  readonly children: string;
  readonly variant?: TextVariant;
  readonly color?: ColorRole;
  readonly align?: 'center' | 'right';
  /** Overrides the variant's, for text that must shrink to fit. */
  readonly size?: number;
  /** Equal-width digits, so that amounts line up in a column. */
  readonly isFigure?: boolean;
}

export function Text({
  children,
  variant = 'body',
  color = 'text',
  align,
  size,
  isFigure,
  style,
  ...rest
}: TextProps) {
  const colors = useColors();
  const face = TYPE_SCALE[variant];
  const fontSize = size ?? face.size;
  const isTall = hasBengaliLetters(children);
  const look = {
    color: colors[color],
    fontFamily: face.latin,
    fontSize,
    lineHeight: Math.round(fontSize * (isTall ? 1.5 : 1.35)),
    textAlign: align,
  };
  return (
    <NativeText
      {...rest}
      style={[
        look,
        isFigure && styles.figure,
        variant === 'overline' && !isTall && styles.capitals,
        style,
      ]}
    >
      {children.split(BENGALI_RUN).map((run, index) =>
        index % 2 === 0 ? (
          run
        ) : (
          <NativeText key={index} style={{ fontFamily: face.bengali }}>
            {run}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  figure: { fontVariant: ['tabular-nums'] },
  // Spacing would break the line that joins Bengali letters.
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
