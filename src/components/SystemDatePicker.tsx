import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { dateOf, dayOf } from '../domain/time/days';
import type { DatePickerProps } from '../services/device/types';
import { DayDialog } from './DayDialog';

/**
 * The picker throws on a minimum after the maximum, which another phone's clock can bring about.
 */
function boundsOf({ earliest, latest }: DatePickerProps) {
  const isOrdered = earliest && (!latest || earliest <= latest);
  return {
    minimumDate: isOrdered ? dateOf(earliest) : undefined,
    maximumDate: latest ? dateOf(latest) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: dateOf(props.value),
      ...boundsOf(props),
      onValueChange: (_, date) => props.onPick(dayOf(date)),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { i18n } = useTranslation();
  // Turning the month wheel changes the value too, so the day is taken only on OK.
  const [day, setDay] = useState(props.value);
  return (
    <DayDialog {...props} day={day}>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={i18n.language}
        themeVariant={useColorScheme() === 'dark' ? 'dark' : 'light'}
        value={dateOf(day)}
        {...boundsOf(props)}
        onValueChange={(_, date) => setDay(dayOf(date))}
      />
    </DayDialog>
  );
}

export function SystemDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}
