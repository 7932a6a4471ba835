import '../../../../test/nativeLibraries';
import Clipboard from '@react-native-clipboard/clipboard';
import {render, screen} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import {nativeDevice} from '.';

test('the version comes from the installed app', () => {
  expect(nativeDevice.appVersion).toBe('1.2.3');
});

test('copied text reaches the clipboard', async () => {
  await nativeDevice.copyText('Kesselhalle');

  expect(Clipboard.setString).toHaveBeenCalledWith('Kesselhalle');
});

test('a link opens a share sheet whose cancellation is not an error', async () => {
  await nativeDevice.shareLink('https://clasp.example/events/1');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'https://clasp.example/events/1',
    failOnCancel: false,
  });
});

test.each([
  ['selection', 'selection'],
  ['impact', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('the haptic %s triggers %s', (kind, expectedType) => {
  nativeDevice.triggerHaptic(kind);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

test('a web page keeps no cookies or history', () => {
  render(<nativeDevice.WebPage url="https://age.example" title="Age check" />);

  expect(screen.getByLabelText('Age check').props).toMatchObject({
    source: {uri: 'https://age.example'},
    incognito: true,
  });
});
