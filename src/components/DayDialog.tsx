import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../domain/time/days';
import type { DatePickerProps } from '../services/device/types';
import { Button } from './Button';
import { Dialog } from './ConfirmDialog';
import { Inline } from './layout';

/** Puts Cancel and OK around a calendar that is not a dialog of its own. */
export function DayDialog({
  label,
  day,
  onPick,
  onDismiss,
  children,
}: DatePickerProps & { day: Day | null; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Dialog title={label} onDismiss={onDismiss}>
      {children}
      <Inline>
        <Button fill look="outline" label={t('common.cancel')} onPress={onDismiss} />
        <Button fill label={t('common.ok')} disabled={!day} onPress={() => day && onPick(day)} />
      </Inline>
    </Dialog>
  );
}
