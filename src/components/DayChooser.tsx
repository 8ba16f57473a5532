import { type ReactNode, useState } from 'react';
import { useDevice, useToday } from '../hooks/useWorkspace';
import type { DatePickerProps } from '../services/device/types';

interface DayChooserProps extends Omit<DatePickerProps, 'onDismiss' | 'latest'> {
  renderTrigger(open: () => void): ReactNode;
}

/** Any control that opens the date picker. No day after today can be picked. */
export function DayChooser({ renderTrigger, onPick, ...picker }: DayChooserProps) {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && (
        <DatePicker
          {...picker}
          latest={today}
          onDismiss={() => setIsOpen(false)}
          onPick={(day) => {
            setIsOpen(false);
            onPick(day);
          }}
        />
      )}
    </>
  );
}
