import {screen, userEvent} from '@testing-library/react-native';
import {renderScreen} from '../../../test/render';
import {MonthCalendar} from './MonthCalendar';

const renderCalendar = (props = {}) => {
  const handlers = {onSelectDay: jest.fn(), onMonthChange: jest.fn()};
  renderScreen(() => (
    <MonthCalendar month="2027-12" {...handlers} {...props} />
  ));
  return handlers;
};

const getButton = (name: string) => screen.getByRole('button', {name});

test('pressing a day reports that calendar day', async () => {
  const {onSelectDay} = renderCalendar();

  await userEvent.press(getButton('Tuesday 28 December'));

  expect(onSelectDay).toHaveBeenCalledWith('2027-12-28');
});

test('the month after December is January of the next year', async () => {
  const {onMonthChange} = renderCalendar();

  await userEvent.press(getButton('Next month'));

  expect(onMonthChange).toHaveBeenCalledWith('2028-01');
});

test('days before minDay are disabled', () => {
  renderCalendar({minDay: '2027-12-10'});

  expect(getButton('Thursday 9 December')).toBeDisabled();
  expect(getButton('Friday 10 December')).toBeEnabled();
});

test('a screen reader hears that a day has entries', () => {
  renderCalendar({dotsByDay: {'2027-12-10': ['party']}});

  expect(getButton('Friday 10 December, has entries')).toBeOnTheScreen();
});
