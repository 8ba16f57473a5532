import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline, Rect } from 'react-native-svg';
import { MINOR_PER_UNIT } from '../../domain/money/currencies';
import type { TrendUnit } from '../../domain/queries/trend';
import type { Day } from '../../domain/time/days';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';

/** Beyond this many points, bars are too thin to read and lines take over. */
const MAX_BAR_POINTS = 16;
const MAX_BAR_WIDTH = 14;
/** Half an axis label's height, so that each label is centred on its rule. */
const INSET = 8;

interface Series {
  readonly label: string;
  readonly amounts: readonly number[];
}

interface TrendChartProps {
  readonly days: readonly Day[];
  readonly unit: TrendUnit;
  readonly series: readonly Series[];
  readonly height: number;
}

/** The least round amount that holds `most` and halves to another round amount. */
function axisTopFor(most: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(most, 10 * MINOR_PER_UNIT)));
  return ([1, 2, 3, 4, 6, 8].find((step) => step * magnitude >= most) ?? 10) * magnitude;
}

/** Labels are ordinary text: inside the drawing they would lose their font in an exported image. */
export function TrendChart({ days, unit, series, height }: TrendChartProps) {
  const { money, shortDay, shortMonth } = useWords();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const inks = [colors.accent, colors.link];
  const top = axisTopFor(
    series.flatMap(({ amounts }) => amounts).reduce((a, b) => Math.max(a, b), 0),
  );
  const ticks = [top, top / 2, 0];
  const slot = width / days.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot / (series.length + 1));
  const xOf = (point: number) => slot * (point + 0.5);
  const yOf = (amount: number) => INSET + (height - 2 * INSET) * (1 - amount / top);
  // The middle label is shown only where a point lies under it.
  const middle =
    days.length % 2 === 1 || days.length > MAX_BAR_POINTS ? days[days.length >> 1] : undefined;
  const labelled = [...new Set([days[0], middle, days.at(-1)])].flatMap((day) => day ?? []);

  return (
    <Stack gap="xs">
      <Inline gap="lg" wrap>
        {series.map(({ label, amounts }, index) => (
          <Inline key={label} gap="xs" style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: inks[index] }]} />
            <Text
              variant="caption"
              color="quiet"
              style={styles.key}
            >{`${label} ${money(amounts.reduce((a, b) => a + b, 0))}`}</Text>
          </Inline>
        ))}
      </Inline>
      <Inline stretch>
        <View style={[styles.axis, { height }]}>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              color="quiet"
              align="right"
              isFigure
              maxFontSizeMultiplier={1.2}
            >
              {money(tick)}
            </Text>
          ))}
        </View>
        <Stack fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
          <Svg width={width} height={height}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={0}
                x2={width}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={colors.border}
              />
            ))}
            {series.map(({ label, amounts }, index) =>
              days.length > MAX_BAR_POINTS ? (
                <Polyline
                  key={label}
                  points={amounts
                    .map((amount, point) => `${xOf(point).toFixed(1)},${yOf(amount).toFixed(1)}`)
                    .join(' ')}
                  fill="none"
                  stroke={inks[index]}
                  strokeWidth={slot < 3 ? 1 : 2}
                  strokeLinejoin="round"
                />
              ) : (
                amounts.map((amount, point) => (
                  <Rect
                    key={`${label} ${point}`}
                    x={xOf(point) + (index - series.length / 2) * barWidth}
                    y={yOf(amount)}
                    width={Math.max(0, barWidth - 1)}
                    height={yOf(0) - yOf(amount)}
                    rx={2}
                    fill={inks[index]}
                  />
                ))
              ),
            )}
          </Svg>
          <Inline gap="xs" style={days.length <= 3 ? styles.underEach : styles.toTheEnds}>
            {labelled.map((day) => (
              <Text
                key={day}
                variant="caption"
                color="quiet"
                maxFontSizeMultiplier={1.2}
                style={styles.key}
              >
                {unit === 'day' ? shortDay(day) : shortMonth(day)}
              </Text>
            ))}
          </Inline>
        </Stack>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  key: { flexShrink: 1 },
  swatch: { width: space.md, height: space.md, borderRadius: 3 },
  axis: { justifyContent: 'space-between' },
  underEach: { justifyContent: 'space-around' },
  toTheEnds: { justifyContent: 'space-between' },
});
