import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SystemDatePicker } from '../../src/components/SystemDatePicker';
import { createI18n } from '../../src/i18n/createI18n';

/** What the system's picker was given: a dialog's options on Android, a view's props on iOS. */
function showPicker(props) {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SystemDatePicker label="Date" value="2026-07-15" latest="2026-07-15" {...props} />
    </I18nextProvider>,
  );
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

test('an instant before dawn in Dhaka is picked as its local day', () => {
  const onPick = jest.fn();
  const picker = showPicker({ onPick });
  expect(picker.value).toEqual(new Date('2026-07-14T18:00:00Z'));
  act(() => picker.onValueChange({}, new Date('2026-07-09T19:00:00Z')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  expect(onPick.mock.calls).toEqual([['2026-07-10']]);
});

test('the picker is never given a minimum after its maximum', () => {
  expect(showPicker({ earliest: '2026-07-01' })).toMatchObject({
    minimumDate: new Date(2026, 6, 1),
    maximumDate: new Date(2026, 6, 15),
  });
  expect(showPicker({ earliest: '2027-01-01' }).minimumDate).toBeUndefined();
});
