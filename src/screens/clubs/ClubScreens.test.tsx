import {onlineManager} from '@tanstack/react-query';
import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildClub} from '../../../test/clubFixtures';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import type {ClubDetail} from '../../api/schema';
import ClubFormScreen from './ClubFormScreen';
import ClubMembersScreen from './ClubMembersScreen';
import ClubScreen from './ClubScreen';
import {ClubsPane} from './ClubsPane';

const press = async (
  role: 'button' | 'tab' | 'radio' | 'checkbox',
  name: string,
) => userEvent.press(await screen.findByRole(role, {name}));

const renderClub = (
  fields: Partial<ClubDetail> = {},
  members: object[] = [],
) => {
  mockRoute('get', '/clubs/spree/members', buildPage(members));
  mockRoute('get', '/clubs/spree', buildClub(fields));
  mockRoute('get', '/events', buildPage([]));
  renderScreen(ClubScreen, {params: {clubId: 'spree'}});
};

test('the scope chip narrows the search', async () => {
  const requests = mockRoute('get', '/clubs', buildPage([buildClub()]));
  renderScreen(() => <ClubsPane />);

  await press('checkbox', 'International');

  await waitFor(() =>
    expect(requests.at(-1)?.url.searchParams.get('scope')).toBe(
      'international',
    ),
  );
});

test('offline, a new filter does not keep the unfiltered clubs', async () => {
  const club = buildClub();
  mockRoute('get', '/clubs', buildPage([club]));
  renderScreen(() => <ClubsPane />);
  await screen.findByText(club.name);
  act(() => onlineManager.setOnline(false));

  await press('checkbox', 'International');

  expect(screen.queryByText(club.name)).toBeNull();
});

test('asking to join shows the pending request', async () => {
  renderClub({requiresApproval: true});
  mockRoute('put', '/clubs/spree/membership', () => {
    mockRoute('get', '/clubs/spree', buildClub({viewerStatus: 'requested'}));
    return {};
  });

  await press('button', 'Ask to join');

  expect(await screen.findByText('Withdraw request')).toBeVisible();
});

test('a banned visitor gets an explanation instead of a button', async () => {
  renderClub({viewerStatus: 'banned'});

  expect(await screen.findByText(/have banned you/)).toBeVisible();
  expect(screen.queryByText('Join club')).toBeNull();
});

test('members who are not named are counted as private', async () => {
  const member = {user: buildUserSummary(), role: 'owner'};
  renderClub({memberCount: 3}, [member]);

  await press('tab', 'Members');

  expect(
    await screen.findByText('2 members are here privately.'),
  ).toBeOnTheScreen();
});

test('an admin approves a request', async () => {
  mockRoute('get', '/clubs/spree', buildClub({viewerRole: 'admin'}));
  mockRoute('get', '/clubs/spree/requests', buildPage([buildUserSummary()]));
  mockRoute('post', '/clubs/spree/requests/amara/approve', () => {
    mockRoute('get', '/clubs/spree/requests', buildPage([]));
    return {};
  });
  renderScreen(ClubMembersScreen, {
    params: {clubId: 'spree', pane: 'requests'},
  });

  await press('button', 'Approve Amara');

  expect(await screen.findByText('No open requests')).toBeVisible();
});

test('a local club needs a city', async () => {
  renderScreen(ClubFormScreen);

  await press('button', 'Create club');

  expect(await screen.findByText("Choose the club's city.")).toBeVisible();
});

test('an international club is created without a city', async () => {
  const requests = mockRoute('post', '/clubs', buildClub());
  renderScreen(ClubFormScreen);

  await userEvent.type(screen.getByLabelText('Name'), 'Riders');
  await press('radio', 'International');
  await press('button', 'Create club');

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    clientId: expect.any(String),
    name: 'Riders',
    description: '',
    scope: 'international',
    requiresApproval: false,
    coverKey: null,
  });
});

test('the owner bans hidden members after confirming', async () => {
  const club = buildClub({viewerRole: 'owner', hiddenMemberCount: 1});
  mockRoute('get', '/clubs/spree', club);
  mockRoute('get', '/clubs/spree/members', buildPage([]));
  const requests = mockRoute('post', '/clubs/spree/hidden-members/ban', {});
  renderScreen(ClubMembersScreen, {params: {clubId: 'spree'}});

  await press('button', 'Ban');
  await press('button', 'Ban from club');

  await waitFor(() => expect(requests).toHaveLength(1));
});
