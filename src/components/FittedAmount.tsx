import { useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { MIN_FONT_SIZE, TYPE_SCALE } from '../theme/typography';
import { Text, type TextProps } from './Text';

/** Upper bounds for the bundled fonts, in ems. */
const MARK_WIDTH = 0.29;
const DIGIT_WIDTH = 0.67;

function widthInEms(text: string): number {
  const markCount = text.replace(/[^.,\s]/g, '').length;
  return markCount * MARK_WIDTH + (text.length - markCount) * DIGIT_WIDTH;
}

export function narrowestWidthOf(amount: string): number {
  return Math.ceil(widthInEms(amount) * MIN_FONT_SIZE);
}

/** An amount that shrinks to the width it is given, as it may be neither cut nor abbreviated. */
export function FittedAmount({ variant = 'amount', ...text }: TextProps) {
  const [width, setWidth] = useState(Infinity);
  const sizeFor = (available: number) => {
    const fitting = Math.max(MIN_FONT_SIZE, Math.floor(available / widthInEms(text.children)));
    return Math.min(TYPE_SCALE[variant].size, fitting / PixelRatio.getFontScale());
  };
  return (
    // A screen that is out of sight reports no width, which is no reason to shrink.
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Text {...text} variant={variant} size={sizeFor(width)} isFigure />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'stretch' } });
