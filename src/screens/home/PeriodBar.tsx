import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { DayChooser } from '../../components/DayChooser';
import { Icon } from '../../components/Icon';
import { Inline, Stack } from '../../components/layout';
import { Segmented } from '../../components/Segmented';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { PERIOD_UNITS, rangeOf, shiftPeriod } from '../../domain/time/periods';
import { useWords } from '../../hooks/useWords';
import { useToday } from '../../hooks/useWorkspace';
import { space } from '../../theme/tokens';
import { usePeriod } from './usePeriod';

export function PeriodBar() {
  const { t, longDay, range: describeRange } = useWords();
  const today = useToday();
  const { period, setPeriod } = usePeriod();
  const range = rangeOf(period);
  const name = period.unit === 'day' ? longDay(period.day) : describeRange(range);
  const isPast = range.to < today;

  return (
    <Stack>
      <Segmented
        label={t('period.label')}
        options={PERIOD_UNITS}
        value={period.unit}
        labelOf={(unit) => t(`period.${unit}`)}
        onChange={(unit) => setPeriod({ ...period, unit })}
      />
      {period.unit !== 'all' && (
        <Inline gap="xs" style={styles.stepper}>
          <IconButton
            icon="chevron-back"
            label={t('period.previous')}
            onPress={() => setPeriod(shiftPeriod(period, -1))}
          />
          <DayChooser
            label={t('field.date')}
            value={period.day}
            onPick={(day) => setPeriod({ ...period, day })}
            renderTrigger={(open) => (
              <Tappable label={`${t('field.date')}: ${name}`} onPress={open} style={styles.name}>
                <Text variant="button" align="center" style={styles.shrink}>
                  {name}
                </Text>
                <Icon name="calendar-outline" size={17} color="link" />
              </Tappable>
            )}
          />
          <IconButton
            icon="chevron-forward"
            label={t('period.next')}
            disabled={!isPast}
            onPress={() => setPeriod(shiftPeriod(period, 1))}
          />
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -space.xs, marginTop: -2, marginBottom: -space.sm },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shrink: { flexShrink: 1 },
});
