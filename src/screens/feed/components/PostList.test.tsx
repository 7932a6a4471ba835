import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, mockRoute} from '../../../../test/api';
import {buildMedia} from '../../../../test/fixtures';
import {buildPost} from '../../../../test/posts';
import {renderScreen} from '../../../../test/render';
import {AuthorLink} from './AuthorLink';
import {PostList} from './PostList';

// Every card renders one AuthorLink, so its calls count the cards' renders.
jest.mock('./AuthorLink', () => ({AuthorLink: jest.fn(() => null)}));

const renderPosts = posts => {
  mockRoute('get', '/users/amara/posts', buildPage(posts));
  renderScreen(() => <PostList source={{type: 'user', id: 'amara'}} />);
};

test('a like renders one row', async () => {
  mockRoute('put', '/posts/b/like');
  renderPosts([buildPost('a'), buildPost('b', {likeCount: 7}), buildPost('c')]);
  await screen.findByText('Text of c');
  jest.mocked(AuthorLink).mockClear();

  await userEvent.press(screen.getByLabelText('Like, 7 so far'));
  await screen.findByLabelText('Unlike, 8 so far');

  const renderedIds = jest
    .mocked(AuthorLink)
    .mock.calls.map(([{post}]) => post.id);
  expect(renderedIds).toEqual(['b']);
});

test('only the first visible video plays, and it is muted', async () => {
  renderPosts(
    ['a', 'b'].map(id =>
      buildPost(id, {
        media: [buildMedia({key: id, kind: 'video', url: `/${id}`})],
      }),
    ),
  );

  const player = await screen.findByTestId('video');

  expect(player.props).toMatchObject({
    uri: expect.stringMatching(/a$/),
    isMuted: true,
  });
});
