import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildUploadedMedia, PICKED_PHOTO} from '../../../test/fakes/media';
import {createFakePlatform} from '../../../test/fakes/platform';
import {buildPost} from '../../../test/posts';
import {renderScreen} from '../../../test/render';
import {uploadMedia} from '../../api/media';
import {store} from '../../store';
import ComposerScreen from './ComposerScreen';

jest.mock('../../api/media');
jest.mock('../../hooks/useGoBack', () => ({useGoBack: () => jest.fn()}));

const renderComposer = (params?: object, pickedFiles = [PICKED_PHOTO]) => {
  const platform = createFakePlatform();
  platform.media.pickFiles.mockResolvedValue(pickedFiles);
  mockRoute('get', '/me/post-audiences', {
    clubs: [{id: 'boots', name: 'Boot Club'}],
    events: [],
  });
  return renderScreen(ComposerScreen, {params, platform});
};

const enterText = (text: string) =>
  userEvent.paste(screen.getByLabelText("What's happening?"), text);

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

const submitPost = async () => {
  const requests = mockRoute('post', '/posts', buildPost('new'));
  await pressButton('Post');
  await waitFor(() => expect(store.getState().drafts).toEqual({}));
  return requests[0].body;
};

/** Returns the body of the request, which times out. */
const submitFailingPost = async (text: string) => {
  const requests = mockRoute('post', '/posts', {}, {status: 408});
  await enterText(text);
  await pressButton('Post');
  await screen.findByText(/Your draft is saved/);
  return requests[0].body;
};

beforeEach(() => {
  jest
    .mocked(uploadMedia)
    .mockImplementation(async (_, {id}) => buildUploadedMedia({key: id}));
});

test('a post is for friends by default', async () => {
  renderComposer();
  await enterText('Hello');

  expect(await submitPost()).toMatchObject({
    text: 'Hello',
    audience: 'friends',
  });
});

test('a post started in a club goes to that club', async () => {
  renderComposer({clubId: 'boots'});
  await enterText('Hello');

  expect(await submitPost()).toMatchObject({audience: 'club', clubId: 'boots'});
});

test('photos are sent in their rearranged order', async () => {
  renderComposer(undefined, [PICKED_PHOTO, PICKED_PHOTO]);
  await pressButton('Add photos or a video');

  await pressButton('Move photo 2 earlier');

  expect((await submitPost()).mediaKeys).toEqual(['local-2', 'local-1']);
});

test('a video picked after a photo is refused', async () => {
  const video = {...PICKED_PHOTO, mimeType: 'video/mp4', durationMs: 5000};
  renderComposer(undefined, [PICKED_PHOTO, video]);

  await pressButton('Add photos or a video');
  await screen.findByLabelText('Remove');

  expect((await submitPost()).mediaKeys).toEqual(['local-1']);
});

test('a failed upload can be retried', async () => {
  jest.mocked(uploadMedia).mockRejectedValueOnce(new Error('network failure'));
  renderComposer();
  await pressButton('Add photos or a video');

  await pressButton('Upload failed. Try again');

  expect((await submitPost()).mediaKeys).toEqual(['local-1']);
});

test('publishing deletes the local files', async () => {
  const {platform} = renderComposer();
  await pressButton('Add photos or a video');
  await screen.findByLabelText('Remove');

  await submitPost();

  expect(platform.media.files.deleteFile).toHaveBeenCalledWith('local-1');
});

test('text over 2,000 characters cannot be posted', async () => {
  renderComposer();

  await enterText('a'.repeat(2001));

  expect(screen.getByRole('button', {name: 'Post'})).toBeDisabled();
});

test('a failed post is repeated unchanged from the reopened draft', async () => {
  renderComposer();
  const failedBody = await submitFailingPost('Hello');
  screen.unmount();

  renderComposer();

  expect(await submitPost()).toEqual(failedBody);
});

test('a post edited after a failure replaces the failed attempt', async () => {
  renderComposer();
  const failedBody = await submitFailingPost('Helo');

  await enterText('Hello');

  expect(await submitPost()).toMatchObject({
    text: 'Hello',
    replacedClientIds: [failedBody.clientId],
  });
});

test('a reopened draft that is rewritten is a separate post', async () => {
  renderComposer();
  const failedBody = await submitFailingPost('Hello');
  screen.unmount();
  renderComposer();

  await enterText('Something else');

  expect(JSON.stringify(await submitPost())).not.toContain(failedBody.clientId);
});
