import {screen, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildConversation} from '../../../test/chats';
import {renderScreen} from '../../../test/render';
import {ApiError} from '../../api/errors';
import {claimDisappearingMedia} from '../../api/messages';
import ViewOnceScreen from './ViewOnceScreen';

jest.mock('../../api/messages');

const claimMedia = jest.mocked(claimDisappearingMedia);

const renderViewer = () => {
  mockRoute('get', '/conversations/chat', buildConversation());
  const params = {conversationId: 'chat', messageId: 'message-1'};
  return renderScreen(ViewOnceScreen, {params}).platform.viewOnce;
};

beforeEach(() => {
  claimMedia.mockResolvedValue(new Blob([], {type: 'image/webp'}));
});

test('screen capture is blocked before the media is claimed', async () => {
  const {setScreenCaptureBlocked} = renderViewer();

  await screen.findByLabelText('Disappearing photo');

  expect(setScreenCaptureBlocked.mock.calls).toEqual([[true]]);
  expect(setScreenCaptureBlocked.mock.invocationCallOrder[0]).toBeLessThan(
    claimMedia.mock.invocationCallOrder[0],
  );
});

test('closing deletes the file and allows screen capture', async () => {
  const viewOnce = renderViewer();
  await screen.findByLabelText('Disappearing photo');

  screen.unmount();

  await waitFor(() => expect(viewOnce.file.deleteFile).toHaveBeenCalled());
  expect(viewOnce.setScreenCaptureBlocked).toHaveBeenLastCalledWith(false);
});

test('a video plays from the temporary file', async () => {
  claimMedia.mockResolvedValue(new Blob([], {type: 'video/mp4'}));

  const {file} = renderViewer();

  expect(await screen.findByTestId('video')).toHaveProp('uri', file.uri);
});

test('media that another device opened is shown as expired', async () => {
  claimMedia.mockRejectedValue(new ApiError('message_expired', 410));

  renderViewer();

  expect(await screen.findByText(/This has expired/)).toBeOnTheScreen();
});
