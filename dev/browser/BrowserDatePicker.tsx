import { useState } from 'react';
import { DayDialog } from '../../src/components/DayDialog';
import type { DatePickerProps } from '../../src/services/device/types';
import { radius, space } from '../../src/theme/tokens';
import { TYPE_SCALE } from '../../src/theme/typography';
import { useColors } from '../../src/theme/useTheme';

export function BrowserDatePicker(picker: DatePickerProps) {
  const { label, earliest = '1900-01-01', latest = '9999-12-31' } = picker;
  const colors = useColors();
  const [day, setDay] = useState(picker.value);
  // A phone's picker offers no day out of bounds, while this input lets one be typed.
  const isPickable = day >= earliest && day <= latest;
  return (
    <DayDialog {...picker} day={isPickable ? day : null}>
      <input
        type="date"
        aria-label={label}
        value={day}
        min={earliest}
        max={latest}
        onChange={({ target }) => setDay(target.value)}
        style={{
          padding: space.md,
          border: `1px solid ${isPickable ? colors.outline : colors.bad}`,
          borderRadius: radius.card,
          background: colors.card,
          color: colors.text,
          colorScheme: 'light dark',
          font: `16px ${TYPE_SCALE.input.latin}`,
        }}
      />
    </DayDialog>
  );
}
