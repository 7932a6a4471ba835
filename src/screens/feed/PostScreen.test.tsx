import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../test/api';
import {buildComment, buildPost} from '../../../test/posts';
import {renderScreen} from '../../../test/render';
import {postKeys} from '../../api/postCache';
import {queryClient} from '../../api/queryClient';
import PostScreen from './PostScreen';

const NOT_FOUND = [{code: 'not_found'}, {status: 404}];

const renderPost = (comments = []) => {
  mockRoute('get', '/posts/post', buildPost('post'));
  mockRoute('get', '/posts/post/comments', () => buildPage(comments));
  return renderScreen(PostScreen, {params: {postId: 'post'}});
};

const sendComment = async (text: string) => {
  await userEvent.paste(await screen.findByLabelText('Add a comment'), text);
  await userEvent.press(screen.getByLabelText('Send comment'));
};

test('a sent comment appears under the post', async () => {
  mockRoute('post', '/posts/post/comments', ({body}) =>
    buildComment('new', {text: body.text}),
  );
  renderPost();

  await sendComment('Lovely');

  expect(await screen.findByText('Lovely')).toBeOnTheScreen();
});

test('a failed comment is retried with the same clientId', async () => {
  const requests = mockRoute('post', '/posts/post/comments', ...NOT_FOUND);
  renderPost();
  await sendComment('Lovely');
  await waitFor(() =>
    expect(screen.getByLabelText('Send comment')).toBeEnabled(),
  );

  await userEvent.press(screen.getByLabelText('Send comment'));

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body).toEqual(requests[0].body);
});

test('a comment edited after a failure has a new clientId', async () => {
  const requests = mockRoute('post', '/posts/post/comments', ...NOT_FOUND);
  renderPost();
  await sendComment('Lovly');
  await waitFor(() =>
    expect(screen.getByLabelText('Send comment')).toBeEnabled(),
  );

  await sendComment('Lovely');

  await waitFor(() => expect(requests).toHaveLength(2));
  expect(requests[1].body.clientId).not.toBe(requests[0].body.clientId);
});

test("a reader can report another member's comment but not delete it", async () => {
  renderPost([buildComment('a')]);

  await userEvent.press(await screen.findByLabelText(/comment by Amara/));

  expect(screen.getByText('Report')).toBeOnTheScreen();
  expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
});

test('a post that was deleted after the feed loaded is not available', async () => {
  queryClient.setQueryData(postKeys.feed('all'), {
    pages: [buildPage([buildPost('post')])],
    pageParams: [null],
  });
  mockRoute('get', '/posts/post', ...NOT_FOUND);
  mockRoute('get', '/posts/post/comments', ...NOT_FOUND);

  renderScreen(PostScreen, {params: {postId: 'post'}});

  await waitFor(() => expect(screen.queryByText('Text of post')).toBeNull());
  expect(screen.getByText('Not available')).toBeOnTheScreen();
});
