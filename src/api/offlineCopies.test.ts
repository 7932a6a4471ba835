import {onlineManager} from '@tanstack/react-query';
import {act, renderHook, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../test/api';
import {buildTrip} from '../../test/clubFixtures';
import {buildEvent} from '../../test/eventFixtures';
import {createWrapper} from '../../test/render';
import {getMonth, getToday} from '../components/calendar/days';
import {usePersonalCalendar} from './calendar';
import {useEvent} from './events';
import {useOfflineCopies} from './offlineCopies';
import {queryClient} from './queryClient';
import {useTrip, useTripList} from './trips';

const CALENDAR = {events: [], trips: [buildTrip()], birthdays: []};

const readData = (useQueryHook: () => {data: unknown}) =>
  renderHook(useQueryHook, {wrapper: createWrapper()}).result.current.data;

beforeEach(async () => {
  mockRoute('get', '/calendar', CALENDAR);
  mockRoute('get', '/trips', buildPage([buildTrip()]));
  mockRoute('get', '/events', buildPage([buildEvent()]));
  mockRoute('get', '/trips/antwerp/events', buildPage([buildEvent()]));
  const detailRequests = mockRoute('get', '/events/party', buildEvent());
  renderHook(useOfflineCopies, {wrapper: createWrapper()});
  await waitFor(() => expect(detailRequests).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  act(() => onlineManager.setOnline(false));
});

test('a calendar that was never opened is readable offline', () => {
  const month = getMonth(getToday());

  expect(readData(() => usePersonalCalendar(month))).toEqual(CALENDAR);
});

test('a trip that was never opened is readable offline', () => {
  expect(readData(() => useTrip('antwerp'))).toEqual(buildTrip());
});

test("a trip's events are readable offline", () => {
  const events = readData(() => useTripList('antwerp', 'events'));

  expect(events).toEqual([buildEvent()]);
});

test('an own event that was never opened is readable offline', () => {
  expect(readData(() => useEvent('party'))).toEqual(buildEvent());
});
