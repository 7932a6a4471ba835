import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildUserSummary} from '../../../test/fixtures';
import {buildMoment, buildPost} from '../../../test/posts';
import {renderScreen} from '../../../test/render';
import {installFakeTimers} from '../../../test/timers';
import FeedScreen from './FeedScreen';

jest.mock('../settings/components/NotificationBell', () => ({
  NotificationBell: () => null,
}));
installFakeTimers();

const renderFeed = ({posts = [], moments = []} = {}) => {
  const requests = mockRoute('get', '/feed', buildPage(posts));
  mockRoute('get', '/moments', buildPage(moments));
  return {requests, ...renderScreen(FeedScreen)};
};

const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', {name}));

test('the second tab requests the friends filter', async () => {
  const {requests} = renderFeed({posts: [buildPost('a')]});
  await screen.findByText('Text of a');

  await userEvent.press(screen.getByText('Friends, clubs & events'));
  await screen.findByText('Text of a');

  expect(requests.at(-1).url.searchParams.get('filter')).toBe('friends');
});

test('an empty feed leads to the clubs', async () => {
  const {onNavigate} = renderFeed();

  await pressButton('Browse clubs');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Tabs',
    params: {screen: 'Discover', params: {pane: 'clubs'}},
  });
});

test('a refused like is rolled back', async () => {
  let refuseLike;
  const refusal = new Promise(resolve => (refuseLike = resolve));
  mockRoute('put', '/posts/a/like', () => refusal, {status: 404});
  renderFeed({posts: [buildPost('a', {likeCount: 2})]});
  await pressButton('Like, 2 so far');
  await screen.findByRole('button', {name: 'Unlike, 3 so far'});

  refuseLike({code: 'not_found'});

  expect(await screen.findByLabelText('Like, 2 so far')).toBeOnTheScreen();
});

test('a removed post shows its author the reason', async () => {
  renderFeed({
    posts: [buildPost('a', {state: 'removed', removalReason: 'spam'})],
  });

  expect(await screen.findByText(/removed.*spam/i)).toBeOnTheScreen();
});

test('the rail lists authors with unviewed moments first', async () => {
  const piet = buildUserSummary({id: 'piet', displayName: 'Piet'});
  renderFeed({
    moments: [
      buildMoment('a', {isViewed: true}),
      buildMoment('b', {author: piet}),
    ],
  });

  expect(await screen.findAllByRole('button', {name: /moments by/i})).toEqual([
    screen.getByLabelText('New moments by Piet'),
    screen.getByLabelText('Moments by Amara'),
  ]);
});
