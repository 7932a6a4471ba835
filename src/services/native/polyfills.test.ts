import {formatDate} from '../../utils/format';
import './polyfills';

test.each([
  ['2027-01-15T20:00:00Z', 'Europe/Berlin', '21:00'],
  ['2027-07-15T20:00:00Z', 'Europe/Berlin', '22:00'],
  ['2027-07-15T20:00:00Z', 'America/St_Johns', '17:30'],
  ['2027-07-15T20:00:00Z', 'UTC', '20:00'],
])('%s in %s is %s', (instant, timeZone, expectedTime) => {
  expect(formatDate(instant, 'time', timeZone)).toBe(expectedTime);
});

test('Polish has its plural categories', () => {
  const rules = new Intl.PluralRules('pl');

  expect([1, 2, 5].map(count => rules.select(count))).toEqual([
    'one',
    'few',
    'many',
  ]);
});

test('European Portuguese uses the plural for zero', () => {
  expect(new Intl.PluralRules('pt-PT').select(0)).toBe('other');
});
