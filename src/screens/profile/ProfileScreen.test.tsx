import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import ProfileScreen from './ProfileScreen';

const PROFILE = {
  ...buildUserSummary(),
  pronouns: '',
  friendship: 'none',
  isFollowing: false,
  isFollower: false,
  hasVouched: false,
  canVouch: false,
  canMessage: true,
  messageRefusal: null,
};

const renderProfile = async (fields = {}, me = {}) => {
  mockRoute('get', '/users/amara', {...PROFILE, ...fields});
  for (const resource of ['posts', 'trips', 'clubs']) {
    mockRoute('get', `/users/amara/${resource}`, buildPage([]));
  }
  renderScreen(ProfileScreen, {params: {userId: 'amara'}, me});
  await screen.findByRole('heading', {name: /^Amara/});
};

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

test('hidden photos are described as private', async () => {
  await renderProfile();

  expect(screen.getByText('Photos are private')).toBeVisible();
});

test('a distance of zero reads as less than a kilometre', async () => {
  await renderProfile({distanceKm: 0});

  expect(screen.getByText('Less than 1 km away')).toBeVisible();
});

test('a birthday on 29 February keeps its day', async () => {
  await renderProfile({birthday: {month: 2, day: 29}});

  expect(screen.getByText('Birthday on 29 February')).toBeVisible();
});

test('kinks in common are counted', async () => {
  await renderProfile({kinkIds: ['rope', 'lycra']}, {kinkIds: ['rope']});

  expect(screen.getByText('You share 1 kink')).toBeVisible();
});

test('a refusing message policy replaces the message button', async () => {
  await renderProfile({
    canMessage: false,
    messageRefusal: 'messages_friends_only',
  });

  expect(screen.queryByRole('button', {name: 'Message'})).toBeNull();
  expect(
    screen.getByText('This member only accepts messages from friends.'),
  ).toBeVisible();
});

test('a friend request shows before the server answers', async () => {
  await renderProfile();
  let sendResponse;
  const response = new Promise(resolve => (sendResponse = resolve));
  mockRoute('put', '/users/amara/friendship', () => response);

  await pressButton('Add friend');

  expect(await screen.findByRole('button', {name: 'Requested'})).toBeVisible();
  sendResponse({friendship: 'outgoing'});
});

test('a refused follow rolls back and shows the error', async () => {
  await renderProfile();
  mockRoute(
    'put',
    '/users/amara/follow',
    {code: 'rate_limited'},
    {status: 429},
  );

  await pressButton('Follow');

  expect(await screen.findByText(/That's a lot at once/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', {name: 'Follow'})).toBeVisible();
});

test('removing a friend waits for confirmation', async () => {
  await renderProfile({friendship: 'friends'});
  const requests = mockRoute('delete', '/users/amara/friendship');

  await pressButton('Friends');
  expect(requests).toHaveLength(0);
  await pressButton('Remove friend');

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('an unavailable profile offers no action', async () => {
  mockRoute('get', '/users/amara', {code: 'not_found'}, {status: 404});

  renderScreen(ProfileScreen, {params: {userId: 'amara'}});

  expect(await screen.findByText('Not available')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Add friend'})).toBeNull();
});
