import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import {store} from '../../store';
import {updateFilters} from '../../store/discoverSlice';
import DiscoverScreen from './DiscoverScreen';

const AMARA = {...buildUserSummary(), age: 31, distanceKm: 0};

const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', {name}));

const renderPeople = (me = {}, people = [AMARA]) => {
  const requests = mockRoute('get', '/discover/users', buildPage(people));
  const getLastSearch = () =>
    Object.fromEntries(requests.at(-1)?.url.searchParams ?? []);
  return {getLastSearch, ...renderScreen(DiscoverScreen, {me})};
};

const renderMap = () => {
  const cluster = {id: '13-1-2', lat: 52.5, lng: 13.4, count: 7};
  mockRoute('get', '/discover/clusters', buildPage([cluster]));
  mockRoute('get', '/discover/event-pins', buildPage([]));
  mockRoute('get', '/discover/venue-pins', buildPage([]));
  return renderScreen(DiscoverScreen, {params: {pane: 'map'}});
};

test('a tile opens the profile', async () => {
  const {onNavigate} = renderPeople();

  await pressButton('Amara, 31 · Less than 1 km');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Profile',
    params: {userId: 'amara'},
  });
});

test('a name search has no radius', async () => {
  const {getLastSearch} = renderPeople();

  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search by name'), 'ama');

  await waitFor(() => expect(getLastSearch().query).toBe('ama'));
  expect(getLastSearch().radiusKm).toBeUndefined();
});

test('the distance slider sets the radius', async () => {
  const {getLastSearch} = renderPeople();

  await pressButton('Filters');
  fireEvent(screen.getByLabelText('Distance'), 'accessibilityAction', {
    nativeEvent: {actionName: 'decrement'},
  });
  await pressButton('Show people');

  await waitFor(() => expect(getLastSearch().radiusKm).toBe('25'));
});

test('a locked filter opens the paywall', async () => {
  const {onNavigate} = renderPeople();

  await pressButton('Filters');
  await pressButton('Travelling here');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({name: 'Paywall'}),
  );
});

test('a free member cannot select a third kink', async () => {
  store.dispatch(updateFilters({kinkIds: ['leather', 'rubber']}));
  renderPeople();

  await userEvent.press(screen.getByRole('checkbox', {name: 'Lycra'}));

  expect(await screen.findByText(/You can filter by 2 kinks/)).toBeTruthy();
  expect(store.getState().discover.filters.kinkIds).toHaveLength(2);
});

test('a paid member searches with the saved paid filters', async () => {
  store.dispatch(updateFilters({minAge: 30}));

  const {getLastSearch} = renderPeople({isMember: true});

  await waitFor(() => expect(getLastSearch().minAge).toBe('30'));
});

test('saved paid filters are paused after the membership ends', async () => {
  store.dispatch(updateFilters({minAge: 30}));

  const {getLastSearch} = renderPeople({isMember: false});

  await screen.findByRole('button', {name: /^Amara/});
  expect(getLastSearch().minAge).toBeUndefined();
  expect(screen.getByText(/filters are paused/)).toBeTruthy();
});

test('a refused filter offers the membership', async () => {
  mockRoute(
    'get',
    '/discover/users',
    {code: 'membership_required'},
    {status: 403},
  );

  renderScreen(DiscoverScreen, {me: {isMember: true}});

  expect(
    await screen.findByRole('button', {name: 'See membership'}),
  ).toBeTruthy();
});

test('an empty grid offers to remove the radius', async () => {
  renderPeople({}, []);

  await pressButton('Search any distance');

  expect(store.getState().discover.filters.radiusKm).toBeNull();
});

test('an empty grid without a radius offers an invitation', async () => {
  store.dispatch(updateFilters({radiusKm: null}));
  const {platform} = renderPeople({}, []);

  await pressButton('Invite friends');

  expect(platform.device.shareLink).toHaveBeenCalled();
});

test('a map without layers asks for one', async () => {
  renderMap();

  for (const name of ['People', 'Events', 'Venues']) {
    await userEvent.press(screen.getByRole('checkbox', {name}));
  }

  expect(await screen.findByText(/what the map shows/)).toBeOnTheScreen();
});

test('a cluster opens its members', async () => {
  const {onNavigate} = renderMap();

  await pressButton('7 people');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Cluster',
    params: {clusterId: '13-1-2'},
  });
});

test('switching a layer off removes its markers', async () => {
  renderMap();
  await screen.findByRole('button', {name: '7 people'});

  await userEvent.press(screen.getByRole('checkbox', {name: 'People'}));

  expect(screen.queryByRole('button', {name: '7 people'})).toBeNull();
});
