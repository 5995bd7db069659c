import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ClockField } from '#src/shared/components/ClockField.js';
import { renderInEnglish } from './support.js';

/** The picker's props. It stands in the page on iOS, and is a dialog behind a button on Android. */
function openPicker() {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType('DateTimePicker').props;
  fireEvent.press(screen.getByRole('button', { name: /^When, / }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

const pick = (picker, date) => picker.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, date);

test('a date is picked within its limits, and is the local day at any hour', async () => {
  const onChange = jest.fn();
  const days = { value: '2026-03-10', min: '2026-03-01', max: '2026-03-31' };
  await renderInEnglish(<ClockField mode="date" label="When" {...days} onChange={onChange} />);
  const picker = openPicker();
  expect(picker).toMatchObject({
    mode: 'date',
    minimumDate: new Date(2026, 2, 1),
    maximumDate: new Date(2026, 2, 31, 23, 59),
  });
  expect(picker.value.toDateString()).toBe('Tue Mar 10 2026');
  pick(picker, new Date(2026, 2, 29, 0, 5));
  pick(picker, new Date(2026, 2, 30, 23, 55));
  expect(onChange.mock.calls).toEqual([['2026-03-29'], ['2026-03-30']]);
});

test('a time is picked as hours and minutes', async () => {
  const onChange = jest.fn();
  await renderInEnglish(<ClockField mode="time" label="When" value="20:30" onChange={onChange} />);
  const picker = openPicker();
  expect([picker.mode, picker.value.getHours(), picker.value.getMinutes()]).toEqual(['time', 20, 30]);
  pick(picker, new Date(2026, 2, 10, 7, 5));
  expect(onChange.mock.calls).toEqual([['07:05']]);
});
