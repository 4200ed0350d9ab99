import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Platform } from 'react-native';
import '../../ui/theme/configure-themes';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-i18next', () => ({ useTranslation: () => ({ i18n: { language: 'en' } }) }));

/** Returns the options that the platform's picker receives. */
function openPicker(mode, onChange?) {
  const value = { date: '2040-03-31', time: '23:30' };
  render(createElement(NativeDateTimePicker, { mode, label: 'Kick-off', value, onChange }));
  if (Platform.OS === 'ios') return screen.getByLabelText('Kick-off').props;
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("shows the value without converting it to the phone's time zone", () => {
  expect(openPicker('date')).toMatchObject({
    value: new Date('2040-03-31T23:30:00Z'),
    timeZoneName: 'UTC',
  });
});

test.each([
  ['date', '2040-04-01'],
  ['time', '00:15'],
])('reports only the picked %s', (mode, expectedText) => {
  const onChange = jest.fn();

  openPicker(mode, onChange).onValueChange({}, new Date('2040-04-01T00:15:00Z'));

  expect(onChange).toHaveBeenCalledWith(expectedText);
});
