import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DATE_PRESETS, type DatePreset, resolveDates } from '../../domain/time/dateChoice';
import { ALL_TIME, type Day, type DayRange } from '../../domain/time/days';
import type { FilterChoice } from '../../hooks/useFilter';
import { useWords } from '../../hooks/useWords';
import { useBook, useToday } from '../../hooks/useWorkspace';
import { space } from '../../theme/tokens';
import { Pill } from '../Button';
import { DayChooser } from '../DayChooser';
import { Inline } from '../layout';
import { ChoicePill } from './ChoicePill';

export type FilterParty = 'market' | 'sr' | 'team';

interface FilterBarProps {
  readonly choice: FilterChoice;
  /** The filters offered beside the dates. */
  readonly parties: readonly FilterParty[];
  onChange(changes: Partial<FilterChoice>): void;
  readonly children?: ReactNode;
}

export function FilterBar({ choice, parties, onChange, children }: FilterBarProps) {
  const { t, range: describeRange } = useWords();
  const book = useBook();
  const today = useToday();
  const [isPickingDays, setIsPickingDays] = useState(false);
  const { dates } = choice;

  function chooseDates(preset: DatePreset | 'custom') {
    const { from, to } = resolveDates(dates, today);
    const pickable = {
      from: from === ALL_TIME.from ? resolveDates('thisMonth', today).from : from,
      to: to < today ? to : today,
    };
    setIsPickingDays(preset === 'custom');
    onChange({ dates: preset === 'custom' ? pickable : preset });
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.pills}
      >
        <ChoicePill
          title={t('filter.dates')}
          value={typeof dates === 'string' ? dates : 'custom'}
          text={
            typeof dates === 'string'
              ? undefined
              : isPickingDays
                ? t('dates.custom')
                : describeRange(dates)
          }
          options={[...DATE_PRESETS, 'custom' as const].map((value) => ({
            value,
            title: t(`dates.${value}`),
          }))}
          onChange={chooseDates}
        />
        {children}
        {parties.map((type) => (
          <ChoicePill
            key={type}
            title={t(`kind.${type}`)}
            value={choice[`${type}Id`]}
            isNarrowing={type !== 'market' && choice[`${type}Id`] !== null}
            options={[
              { value: null, title: t(`filter.all.${type}`) },
              ...book.parties(type).map(({ id, name }) => ({ value: id, title: name })),
            ]}
            onChange={(id) => onChange({ [`${type}Id`]: id })}
          />
        ))}
      </ScrollView>
      {isPickingDays && typeof dates !== 'string' && (
        <RangeEnds range={dates} onChange={(range) => onChange({ dates: range })} />
      )}
    </>
  );
}

function RangeEnds({ range, onChange }: { range: DayRange; onChange(range: DayRange): void }) {
  const { t, fullDay } = useWords();
  // One end pushes the other along, so the range can never be backwards.
  const move = (end: keyof DayRange, day: Day) => {
    const moved = { ...range, [end]: day };
    onChange(moved.from <= moved.to ? moved : { from: day, to: day });
  };
  return (
    <Inline wrap>
      {(['from', 'to'] as const).map((end) => (
        <DayChooser
          key={end}
          label={t(`filter.${end}`)}
          value={range[end]}
          onPick={(day) => move(end, day)}
          renderTrigger={(open) => (
            <Pill fill label={`${t(`filter.${end}`)}: ${fullDay(range[end])}`} onPress={open} />
          )}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, so that a pill cut off there shows that it scrolls.
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  pills: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
});
