import {act, renderHook, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../../test/api';
import {buildPost} from '../../../../test/posts';
import {createWrapper} from '../../../../test/render';
import {postKeys} from '../../../api/postCache';
import {queryClient} from '../../../api/queryClient';
import {useStableFeed} from './useStableFeed';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const OLD_POST = buildPost('old', {createdAt: '2027-01-10T10:00:00Z'});
const NEW_POST = buildPost('new', {createdAt: '2027-01-10T10:05:00Z'});

/** Loads OLD_POST, after which the server also has NEW_POST. */
const renderOutdatedFeed = async () => {
  mockRoute('get', '/feed', buildPage([OLD_POST]));
  const {result} = renderHook(() => useStableFeed('all'), {
    wrapper: createWrapper(),
  });
  await waitFor(() => expect(result.current.query.data).toEqual([OLD_POST]));
  mockRoute('get', '/feed', buildPage([NEW_POST, OLD_POST]));
  return result;
};

const refetchQuery = queryKey =>
  act(() => queryClient.refetchQueries({queryKey}));

test('a polled post is announced without changing the list', async () => {
  const feed = await renderOutdatedFeed();

  await refetchQuery(postKeys.newestInFeed('all'));

  await waitFor(() => expect(feed.current.hasNewPosts).toBe(true));
  expect(feed.current.query.data).toEqual([OLD_POST]);
});

test('a refetch withholds new posts while the reader is scrolled down', async () => {
  const feed = await renderOutdatedFeed();
  act(() => feed.current.trackScrollOffset(500));

  await refetchQuery(postKeys.feed('all'));

  await waitFor(() => expect(feed.current.hasNewPosts).toBe(true));
  expect(feed.current.query.data).toEqual([OLD_POST]);
});

test('showNewPosts adds the new posts', async () => {
  const feed = await renderOutdatedFeed();
  act(() => feed.current.trackScrollOffset(500));

  await act(() => feed.current.showNewPosts());

  await waitFor(() =>
    expect(feed.current.query.data).toEqual([NEW_POST, OLD_POST]),
  );
  expect(feed.current.hasNewPosts).toBe(false);
});

test('another filter starts with nothing withheld', async () => {
  mockRoute('get', '/feed', buildPage([OLD_POST]));
  const {result, rerender} = renderHook(useStableFeed, {
    initialProps: 'all',
    wrapper: createWrapper(),
  });
  await waitFor(() => expect(result.current.query.data).toEqual([OLD_POST]));
  act(() => result.current.trackScrollOffset(20));
  mockRoute('get', '/feed', buildPage([NEW_POST, OLD_POST]));

  rerender('friends');

  await waitFor(() =>
    expect(result.current.query.data).toEqual([NEW_POST, OLD_POST]),
  );
});
