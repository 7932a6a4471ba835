import {screen, userEvent} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildTrip} from '../../../test/clubFixtures';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import {getToday} from '../../components/calendar/days';
import {MyCalendarPane} from './MyCalendarPane';

const mockCalendar = (fields = {}) =>
  mockRoute('get', '/calendar', {
    events: [],
    trips: [],
    birthdays: [],
    ...fields,
  });

test("shows today's birthday", async () => {
  mockCalendar({birthdays: [{user: buildUserSummary(), date: getToday()}]});
  renderScreen(MyCalendarPane);

  expect(await screen.findByText("Amara's birthday")).toBeOnTheScreen();
});

test('pressing a trip opens it', async () => {
  const today = getToday();
  mockCalendar({trips: [buildTrip({fromDate: today, toDate: today})]});
  const {onNavigate} = renderScreen(MyCalendarPane);

  await userEvent.press(await screen.findByText('Trip to Antwerp'));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Trip',
    params: {tripId: 'antwerp'},
  });
});

test('the next month needs no further request', async () => {
  const requests = mockCalendar();
  renderScreen(MyCalendarPane);
  await screen.findByText('Nothing planned this month');

  await userEvent.press(screen.getByRole('button', {name: 'Next month'}));

  expect(screen.getByText('Nothing planned this month')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

test('an RSVP stays when its cancelled event is no longer available', async () => {
  const rsvp = {eventDate: getToday(), eventType: 'party', status: 'going'};
  mockCalendar({cancelledRsvps: [rsvp]});
  renderScreen(MyCalendarPane);

  expect(await screen.findByText(/^Your RSVP: Going/)).toBeOnTheScreen();
});
