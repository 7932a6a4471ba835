import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {buildLocalMedia, PICKED_PHOTO} from '../../../test/fakes/media';
import {createFakePlatform} from '../../../test/fakes/platform';
import {renderScreen} from '../../../test/render';
import {Button} from '../buttons/Button';
import {useMediaPicker} from './useMediaPicker';

const renderPicker = (options = {}, mediaOverrides = {}) => {
  const onPick = jest.fn();
  const platform = createFakePlatform();
  Object.assign(platform.media, mediaOverrides);
  const Picker = () => {
    const picker = useMediaPicker({kinds: ['image'], onPick, ...options});
    return (
      <>
        <Button label="Add" onPress={picker.openSourceSheet} />
        {picker.overlay}
      </>
    );
  };
  renderScreen(Picker, {platform});
  return {onPick, ...platform.media};
};

const pressButtons = async (...names: string[]) => {
  for (const name of names) {
    await userEvent.press(await screen.findByRole('button', {name}));
  }
};

const pickFromLibrary = () => pressButtons('Add', 'Choose from library');

test('a photo from the library is stored and handed over', async () => {
  const {onPick} = renderPicker();

  await pickFromLibrary();

  await waitFor(() => expect(onPick).toHaveBeenCalledWith([buildLocalMedia()]));
});

test('a photo over 20 MB is refused with the limit and deleted', async () => {
  const {onPick, files} = renderPicker();
  files.importFile.mockResolvedValue(buildLocalMedia({byteCount: 20_000_001}));

  await pickFromLibrary();

  await screen.findByText('Photos can be up to 20 MB.');
  expect(files.deleteFile).toHaveBeenCalledWith('local-1');
  expect(onPick).not.toHaveBeenCalled();
});

test("a video is held to the caller's duration limit", async () => {
  const {pickFiles} = renderPicker({kinds: ['video'], maxVideoSeconds: 15});
  pickFiles.mockResolvedValue([
    {uri: 'file:///clip.mp4', mimeType: 'video/mp4', durationMs: 16_000},
  ]);

  await pickFromLibrary();

  await screen.findByText('Videos can be up to 15 seconds long here.');
});

test('files beyond the maximum count are left out', async () => {
  const {onPick, pickFiles} = renderPicker({maxCount: 2});
  pickFiles.mockResolvedValue([PICKED_PHOTO, PICKED_PHOTO, PICKED_PHOTO]);

  await pickFromLibrary();

  await waitFor(() => expect(onPick.mock.lastCall?.[0]).toHaveLength(2));
});

test('a camera photo is cropped before it is stored', async () => {
  const {files} = renderPicker({cropAspectRatio: 1});

  await pressButtons('Add', 'Take a photo');
  await screen.findByRole('button', {name: 'Switch camera'});
  await pressButtons('Take a photo', 'Use photo');

  await waitFor(() =>
    expect(files.importFile.mock.lastCall?.[0].uri).toBe(
      'file:///tmp/crop.jpg',
    ),
  );
});

test('a denied camera explains how to allow it', async () => {
  renderPicker({kinds: ['video']}, {recordVideo: async () => 'denied'});

  await pressButtons('Add', 'Record a video');

  await screen.findByText('Camera access is off');
});

test('temporary files are deleted only after the import', async () => {
  const {onPick, deleteTemporaryFiles} = renderPicker(
    {},
    {deleteTemporaryFiles: jest.fn(() => onPick.mock.calls.length)},
  );

  await pickFromLibrary();

  await waitFor(() => expect(deleteTemporaryFiles).toHaveReturnedWith(1));
});

test('closing the camera deletes the photos that were not used', async () => {
  const deleteTemporaryFiles = jest.fn();
  renderPicker({}, {deleteTemporaryFiles});
  await pressButtons('Add', 'Take a photo');
  await screen.findByRole('button', {name: 'Switch camera'});

  await pressButtons('Take a photo', 'Close');

  await waitFor(() => expect(deleteTemporaryFiles).toHaveBeenCalled());
});
