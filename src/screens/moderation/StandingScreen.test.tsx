import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {renderScreen} from '../../../test/render';
import StandingScreen from './StandingScreen';
import SuspendedScreen from './SuspendedScreen';

const buildNotice = (fields = {}) => ({
  id: 'notice-1',
  kind: 'remove',
  targetType: 'post',
  excerpt: 'Cheap boots',
  reason: 'spam',
  note: 'No advertising.',
  isActive: true,
  appeal: null,
  createdAt: '2027-01-10T12:00:00Z',
  ...fields,
});

const mockStanding = (notices: object[], status = 'active') =>
  mockRoute('get', '/me/standing', {status, notices});

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

test('a member without notices is in good standing', async () => {
  mockStanding([]);
  renderScreen(StandingScreen);

  expect(await screen.findByText(/in good standing/)).toBeOnTheScreen();
});

test('a removal shows its reason and note', async () => {
  mockStanding([buildNotice()]);
  renderScreen(StandingScreen);

  expect(await screen.findByText('Spam or scam')).toBeOnTheScreen();
  expect(screen.getByText('No advertising.')).toBeOnTheScreen();
});

test('a sent appeal replaces the appeal button', async () => {
  mockStanding([buildNotice()]);
  mockRoute('post', '/me/notices/notice-1/appeal', ({body}) => {
    const appeal = {...body, status: 'pending', response: ''};
    mockStanding([buildNotice({appeal})]);
    return appeal;
  });
  renderScreen(StandingScreen);

  await pressButton('Appeal');
  await userEvent.type(screen.getByLabelText(/Why should we/), 'Unfair');
  await pressButton('Send appeal');

  await screen.findByText('Appeal in review');
  expect(screen.queryByRole('button', {name: 'Appeal'})).toBeNull();
});

test('a sanction that has ended cannot be appealed', async () => {
  mockStanding([buildNotice({isActive: false})]);
  renderScreen(StandingScreen);

  await screen.findByText(/No longer applies/);
  expect(screen.queryByRole('button', {name: 'Appeal'})).toBeNull();
});

test('a reporter sees the outcome of their report', async () => {
  const report = {...buildNotice(), status: 'actioned'};
  mockRoute('get', '/reports', buildPage([report]));
  renderScreen(StandingScreen, {params: {pane: 'reports'}});

  expect(await screen.findByText('Action taken')).toBeOnTheScreen();
});

test('a suspended member can export their data', async () => {
  mockStanding([buildNotice({kind: 'suspend'})], 'suspended');
  const {platform} = renderScreen(SuspendedScreen);

  await pressButton('Download my data');

  await screen.findByText('Suspension');
  expect(platform.device.saveRemoteFile).toHaveBeenCalled();
});

test('a suspended member can open account deletion', async () => {
  mockStanding([buildNotice({kind: 'suspend'})], 'suspended');
  const {onNavigate} = renderScreen(SuspendedScreen);
  await screen.findByText('Suspension');

  await pressButton('Delete account');

  expect(onNavigate).toHaveBeenCalledWith({name: 'DeleteAccount'});
});
