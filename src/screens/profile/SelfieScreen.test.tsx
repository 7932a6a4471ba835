import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildUploadedMedia} from '../../../test/fakes/media';
import {renderScreen} from '../../../test/render';
import SelfieScreen from './SelfieScreen';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', {name}));

const capturePhoto = async () => {
  await pressButton('Take a photo');
  await pressButton('Use photo');
};

const takeSelfie = async () => {
  mockRoute('put', '/me/verification/pose', {pose: 'fist'});
  const result = renderScreen(SelfieScreen);
  await pressButton('Take selfie');
  await capturePhoto();
  return result;
};

test('a failed submission is retried without a second upload', async () => {
  const uploads = mockRoute('post', '/media', buildUploadedMedia());
  const submissions = mockRoute(
    'post',
    '/me/verification/selfie',
    {code: 'service_unavailable'},
    {status: 503},
  );
  await takeSelfie();

  await pressButton('Send for review');
  await screen.findByText(/having trouble/);
  await pressButton('Send for review');

  await waitFor(() => expect(submissions).toHaveLength(2));
  expect(uploads).toHaveLength(1);
});

test('a retake deletes the earlier file', async () => {
  const {platform} = await takeSelfie();

  await pressButton('Retake');
  await capturePhoto();

  await waitFor(() =>
    expect(platform.media.files.deleteFile).toHaveBeenCalledWith('local-1'),
  );
});
