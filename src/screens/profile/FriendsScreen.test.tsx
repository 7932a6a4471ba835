import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import FriendsScreen from './FriendsScreen';

const renderPane = (pane: string) => {
  mockRoute('get', '/me/counts', {requestCount: 0});
  renderScreen(FriendsScreen, {params: {pane}});
};

test('an accepted request leaves the list', async () => {
  let requesters = [buildUserSummary()];
  mockRoute('get', '/me/incoming-requests', () => buildPage(requesters));
  mockRoute('put', '/users/amara/friendship', () => {
    requesters = [];
    return {friendship: 'friends'};
  });
  renderPane('requests');

  await userEvent.press(await screen.findByRole('button', {name: 'Accept'}));

  expect(await screen.findByText('No requests waiting')).toBeVisible();
});

test('a search without results says so', async () => {
  mockRoute('get', '/me/friends', ({url}) =>
    buildPage(url.searchParams.get('query') ? [] : [buildUserSummary()]),
  );
  renderPane('friends');
  await screen.findByText('Amara');

  await userEvent.type(screen.getByLabelText('Search by name'), 'zz');

  expect(await screen.findByText('Nobody by that name')).toBeVisible();
});

test('a follower is removed after confirmation', async () => {
  mockRoute('get', '/me/followers', buildPage([buildUserSummary()]));
  const requests = mockRoute('delete', '/me/followers/amara');
  renderPane('followers');

  await userEvent.press(await screen.findByRole('button', {name: 'Remove'}));
  await userEvent.press(
    await screen.findByRole('button', {name: 'Remove follower'}),
  );

  await waitFor(() => expect(requests).toHaveLength(1));
});
