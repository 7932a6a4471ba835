import {onlineManager} from '@tanstack/react-query';
import {
  renderHook,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildTrip} from '../../../test/clubFixtures';
import {createWrapper, renderScreen} from '../../../test/render';
import {useOwnTrips} from '../../api/trips';
import {UserTripsSection} from './components/UserTripsSection';
import TripFormScreen from './TripFormScreen';
import TripScreen from './TripScreen';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

test('saving an empty form names both missing fields', async () => {
  renderScreen(TripFormScreen);

  await pressButton('Save trip');

  expect(await screen.findByText("Choose where you're going.")).toBeVisible();
  expect(screen.getByText("Choose when you're going.")).toBeVisible();
});

test('editing sends the chosen days', async () => {
  mockRoute('get', '/trips/antwerp', buildTrip());
  const requests = mockRoute('patch', '/trips/antwerp', buildTrip());
  renderScreen(TripFormScreen, {params: {tripId: 'antwerp'}});

  await pressButton('Thursday 20 September');
  await pressButton('Saturday 22 September');
  await pressButton('Save trip');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({
    fromDate: '2040-09-20',
    toDate: '2040-09-22',
  });
});

test('a listed trip opens offline', async () => {
  mockRoute('get', '/trips', buildPage([buildTrip()]));
  const list = renderHook(() => useOwnTrips(false), {wrapper: createWrapper()});
  await waitFor(() => expect(list.result.current.data).toHaveLength(1));
  onlineManager.setOnline(false);

  renderScreen(TripScreen, {params: {tripId: 'antwerp'}});

  expect(screen.getByText('12 Sep 2040 – 15 Sep 2040 · 4 days')).toBeVisible();
});

test("a non-friend's trip is described without dates", async () => {
  const trip = {id: 'a', city: 'Antwerp', isActive: false, isOverlapping: true};
  mockRoute('get', '/users/amara/trips', buildPage([trip]));

  renderScreen(() => <UserTripsSection userId="amara" />);

  expect(await screen.findByText('There the same week as you')).toBeVisible();
});
