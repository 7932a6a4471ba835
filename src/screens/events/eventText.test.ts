import {buildEvent} from '../../../test/eventFixtures';
import {buildUserSummary} from '../../../test/fixtures';
import {formatEventHours, formatGuests} from './eventText';
import {formatPeriodHeading, getPeriodRange} from './periods';

const JULY_PARTY = buildEvent({
  startAt: '2027-07-10T20:00:00Z',
  endAt: '2027-07-11T04:00:00Z',
});
const MONDAY = '2027-01-11';

const setDeviceUtcOffset = (hours: number) =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hours * 60);

afterEach(() => jest.restoreAllMocks());

test('a device in New York shows Berlin time, labelled', () => {
  setDeviceUtcOffset(-4);

  expect(formatEventHours(JULY_PARTY)).toBe('22:00 – 06:00, Berlin time');
});

test('a device on the same clock shows no label', () => {
  setDeviceUtcOffset(2);

  expect(formatEventHours(JULY_PARTY)).toBe('22:00 – 06:00');
});

test.each([
  [[], 40, '40 going'],
  [['Amara'], 1, 'Amara is going'],
  [['Amara'], 2, 'Amara and 1 other'],
  [['Amara', 'Piet', 'Sasha'], 40, 'Amara, Piet and 38 others'],
])('friends %j among %i guests read "%s"', (names, totalCount, expected) => {
  const friendsGoing = names.map(displayName =>
    buildUserSummary({displayName}),
  );

  expect(formatGuests(buildEvent({friendsGoing}), totalCount)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-14', 'This week'],
  ['2027-01-15', 'This weekend'],
  ['2027-01-24', 'Next week'],
  ['2027-01-25', 'Later this month'],
  ['2027-02-01', 'February 2027'],
])('on a Monday, %s is listed under "%s"', (day, expected) => {
  expect(formatPeriodHeading(day, MONDAY)).toBe(expected);
});

test('on a Sunday, the weekend is that day', () => {
  expect(getPeriodRange('weekend', '2027-01-17')).toEqual({
    fromDate: '2027-01-17',
    toDate: '2027-01-17',
  });
});
