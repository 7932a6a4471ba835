import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {createWrapper} from '../../../../test/render';
import {DateTimePicker} from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

afterEach(() => jest.restoreAllMocks());

const openPicker = (props: object) => {
  const onChange = jest.fn();
  render(
    <DateTimePicker mode="date" label="Start" onChange={onChange} {...props} />,
    {wrapper: createWrapper()},
  );
  fireEvent.press(screen.getByRole('button', {name: 'Start'}));
  return onChange;
};

const getWheel = () => screen.UNSAFE_getByType('SystemPicker');
const pressDone = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));

test('the iOS wheel opens on the value in local time', () => {
  openPicker({value: '2040-03-05'});

  expect(getWheel().props.value).toEqual(new Date(2040, 2, 5));
});

test('turning the iOS wheel reports a 24-hour time', () => {
  const onChange = openPicker({mode: 'time', value: '20:00'});

  fireEvent(getWheel(), 'valueChange', {}, new Date(2001, 0, 15, 21, 30));

  expect(onChange).toHaveBeenCalledWith('21:30');
});

test('the iOS wheel uses the same locale as formatted dates', () => {
  openPicker({mode: 'time', value: '20:00'});

  expect(getWheel().props.locale).toBe('en-GB');
});

test('confirming an empty field reports a future minimum date', () => {
  const onChange = openPicker({value: '', minimumDate: '2040-03-05'});

  pressDone();

  expect(onChange).toHaveBeenCalledWith('2040-03-05');
});

test('the Android dialog reports the chosen day', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = openPicker({value: ''});

  const [{onValueChange}] = DateTimePickerAndroid.open.mock.lastCall;
  onValueChange({}, new Date(2040, 11, 31, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2040-12-31');
});
