import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import {createFakePlatform} from '../../../test/fakes/platform';
import {renderScreen} from '../../../test/render';
import {store} from '../../store';
import {setPendingEmail} from '../../store/authSlice';
import CodeScreen from './CodeScreen';

const pasteCode = async code => {
  store.dispatch(setPendingEmail('sam@example.org'));
  const platform = createFakePlatform();
  platform.device.triggerHaptic = jest.fn();
  renderScreen(CodeScreen, {platform});
  await userEvent.paste(screen.getByLabelText('6-digit code'), code);
  return platform;
};

test('a code pasted with a space is submitted at once', async () => {
  const requests = mockRoute('post', '/auth/verify', {
    accessToken: 'a',
    refreshToken: 'r',
  });

  await pasteCode('123 456');

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({code: '123456'}),
  );
});

test('a wrong code says what to do next', async () => {
  mockRoute('post', '/auth/verify', {code: 'invalid_code'}, {status: 400});

  await pasteCode('000000');

  expect(
    await screen.findByText(/That code is wrong or has expired/),
  ).toBeVisible();
});

test('a wrong code triggers the error haptic', async () => {
  mockRoute('post', '/auth/verify', {code: 'invalid_code'}, {status: 400});

  const {device} = await pasteCode('000000');

  await waitFor(() =>
    expect(device.triggerHaptic).toHaveBeenCalledWith('error'),
  );
});
