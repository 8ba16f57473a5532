import type { FieldValues } from 'react-hook-form';
import type { Day } from '../../domain/time/days';
import { useWords } from '../../hooks/useWords';
import { DayChooser } from '../DayChooser';
import { ChoiceBox, FieldFrame, type FieldProps, useField } from './Field';

export function DateField<Typed extends FieldValues, Values>({
  earliest,
  ...field
}: Omit<FieldProps<Typed, Values>, 'label'> & { earliest?: Day }) {
  const { t, longDay } = useWords();
  const { value, onChange, error } = useField(field);
  const label = t('field.date');
  return (
    <FieldFrame label={label} error={error}>
      <DayChooser
        label={label}
        value={value}
        earliest={earliest}
        onPick={onChange}
        renderTrigger={(open) => (
          <ChoiceBox
            label={label}
            title={longDay(value)}
            icon="calendar-outline"
            isInvalid={Boolean(error)}
            onPress={open}
          />
        )}
      />
    </FieldFrame>
  );
}
