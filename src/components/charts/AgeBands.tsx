import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { ageBandColors, radius, space } from '../../theme/tokens';
import { Inline, Stack } from '../layout';
import { Text } from '../Text';

const BAND_NAMES = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;

/** What is outstanding by age, on a hero card: a bar, and the four amounts in words. */
export function AgeBands({ amounts }: { amounts: readonly number[] }) {
  const { t, money } = useWords();
  const bands = BAND_NAMES.map((name, index) => ({
    label: t(`age.${name}`),
    amount: amounts[index] ?? 0,
    color: ageBandColors[index],
  }));
  const total = amounts.reduce((a, b) => a + b, 0);
  return (
    <Stack gap="sm">
      <View style={styles.bar}>
        {bands.map(
          ({ label, amount, color }) =>
            amount > 0 && (
              <View
                key={label}
                style={[styles.part, { flexGrow: (100 * amount) / total, backgroundColor: color }]}
              />
            ),
        )}
      </View>
      {/* In pairs, so that four amounts too wide for one line make two even ones. */}
      <Inline wrap style={styles.amounts}>
        {[bands.slice(0, 2), bands.slice(2)].map((pair, index) => (
          <Inline key={index} style={styles.grow}>
            {pair.map(({ label, amount }) => (
              <Stack
                key={label}
                style={styles.grow}
                accessible
                role="group"
                aria-label={`${label}, ${money(amount)}`}
              >
                <Text variant="caption" color="onHeroQuiet">
                  {label}
                </Text>
                <Text variant="small" color="onHero" isFigure>
                  {money(amount)}
                </Text>
              </Stack>
            ))}
          </Inline>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: space.sm,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  amounts: { rowGap: space.xs },
  grow: { flexGrow: 1 },
  part: { minWidth: space.xs },
});
