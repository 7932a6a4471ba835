import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {renderScreen} from '../../../test/render';
import MeScreen from './MeScreen';

const renderMe = async (me = {}) => {
  mockRoute('get', '/me/counts', {
    friendCount: 64,
    clubCount: 1,
    requestCount: 2,
  });
  mockRoute('get', '/me/verification', {
    rank: 1,
    selfieState: 'approved',
    vouchers: [buildUserSummary(), buildUserSummary({id: 'theo'})],
    requiredVouchCount: 3,
  });
  mockRoute('get', '/trips', buildPage([]));
  mockRoute('get', '/notifications/settings', {showsPreviews: false});
  const result = renderScreen(MeScreen, {me});
  await screen.findByText('2 requests');
  return result;
};

test('the header counts friends and clubs', async () => {
  await renderMe();

  expect(await screen.findByText('Berlin · 64 friends · 1 club')).toBeVisible();
});

test('the rank card names the next step', async () => {
  await renderMe();

  expect(
    await screen.findByText('2 of 3 vouches for the next rank'),
  ).toBeVisible();
});

test('waiting requests make the friends row open them', async () => {
  const {onNavigate} = await renderMe();

  await userEvent.press(screen.getByText('Friends'));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Friends',
    params: {pane: 'requests'},
  });
});

test('a paying member sees the end of their membership', async () => {
  await renderMe({isMember: true, memberUntil: '2030-03-05T12:00:00Z'});

  expect(screen.getByText('Active until 5 Mar 2030')).toBeVisible();
});
