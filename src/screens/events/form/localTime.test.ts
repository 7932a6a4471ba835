import {differenceInHours} from 'date-fns';
import {convertToInstant, shiftEnd} from './localTime';

const convertBerlinTime = (date: string, time: string) =>
  convertToInstant({date, time}, 'Europe/Berlin');

test('22:00 in Berlin in July is 20:00 UTC', () => {
  expect(convertBerlinTime('2027-07-10', '22:00')).toEqual(
    new Date('2027-07-10T20:00:00Z'),
  );
});

test('22:00 to 06:00 lasts 9 hours when the clocks go back', () => {
  const start = convertBerlinTime('2027-10-30', '22:00')!;
  const end = convertBerlinTime('2027-10-31', '06:00')!;

  expect(differenceInHours(end, start)).toBe(9);
});

test('a time that the clock change skips has no instant', () => {
  expect(convertBerlinTime('2027-03-28', '02:30')).toBeNull();
});

test('a repeated time is its first occurrence', () => {
  expect(convertBerlinTime('2027-10-31', '02:30')).toEqual(
    new Date('2027-10-31T00:30:00Z'),
  );
});

test('a zone with a fractional offset converts', () => {
  expect(
    convertToInstant({date: '2027-07-10', time: '12:00'}, 'Asia/Kathmandu'),
  ).toEqual(new Date('2027-07-10T06:15:00Z'));
});

test('moving the start keeps the duration', () => {
  const date = '2027-07-10';

  expect(
    shiftEnd(
      {date, time: '23:00'},
      {date, time: '20:00'},
      {date, time: '22:00'},
    ),
  ).toEqual({
    date: '2027-07-11',
    time: '01:00',
  });
});
