import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {buildUploadedMedia} from '../../../test/fakes/media';
import {renderScreen} from '../../../test/render';
import {ImageField} from './ImageField';

const pickCover = async () => {
  const onChange = jest.fn();
  const {platform} = renderScreen(() => (
    <ImageField label="Cover" value={null} onChange={onChange} />
  ));
  await userEvent.press(screen.getByRole('button', {name: 'Add a photo'}));
  await userEvent.press(await screen.findByText('Choose from library'));
  return {onChange, files: platform.media.files};
};

test('the uploaded photo becomes the value and its local copy is deleted', async () => {
  mockRoute('post', '/media', buildUploadedMedia());

  const {onChange, files} = await pickCover();

  await waitFor(() => expect(files.deleteFile).toHaveBeenCalledWith('local-1'));
  expect(onChange).toHaveBeenCalledWith(buildUploadedMedia());
});

test('a failed upload shows its reason and can be retried', async () => {
  mockRoute('post', '/media', {code: 'storage_unavailable'}, {status: 503});
  const {onChange} = await pickCover();
  await screen.findByText(/can't save uploads right now/);

  mockRoute('post', '/media', buildUploadedMedia());
  await userEvent.press(screen.getByRole('button', {name: /Upload failed/}));

  await waitFor(() => expect(onChange).toHaveBeenCalled());
});
