import {buildTrip} from '../../../test/clubFixtures';
import type {EventSummary} from '../../api/schema';
import {buildDotsByDay, groupByHeading, listAgendaEntries} from './agenda';

const SEPTEMBER = {fromDate: '2040-09-01', toDate: '2040-09-30'};
const FESTIVAL = {
  id: 'festival',
  type: 'festival',
  state: 'published',
  startAt: '2040-09-10T16:00:00Z',
  endAt: '2040-09-12T20:00:00Z',
  firstDate: '2040-09-10',
  lastDate: '2040-09-12',
} as EventSummary;

const listEntries = (calendar = {}, period = SEPTEMBER) =>
  listAgendaEntries(
    {events: [], trips: [], birthdays: [], ...calendar},
    period,
  );

test('a festival is marked on each of its days', () => {
  expect(buildDotsByDay(listEntries({events: [FESTIVAL]}))).toEqual({
    '2040-09-10': ['festival'],
    '2040-09-11': ['festival'],
    '2040-09-12': ['festival'],
  });
});

test('entries of all kinds are ordered by their first day', () => {
  const entries = listEntries({events: [FESTIVAL], trips: [buildTrip()]});

  expect(entries.map(entry => entry.kind)).toEqual(['event', 'trip']);
});

test('a trip that began in the previous month is included', () => {
  const trips = [buildTrip({fromDate: '2040-08-30', toDate: '2040-09-01'})];

  expect(listEntries({trips})).toHaveLength(1);
});

test('a party that ends after midnight is listed under its first day', () => {
  const party = {
    ...FESTIVAL,
    endAt: '2040-09-11T04:00:00Z',
    lastDate: '2040-09-11',
  };

  const [[heading]] = groupByHeading(listEntries({events: [party]}));

  expect(heading).toBe('Monday 10 September');
});
