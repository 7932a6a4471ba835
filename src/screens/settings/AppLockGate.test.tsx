import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakePlatform} from '../../../test/fakes/platform';
import {createWrapper} from '../../../test/render';
import {store} from '../../store';
import {setAppLockEnabled} from '../../store/authSlice';
import {AppLockGate} from './AppLockGate';

const launchApp = async requestUnlock => {
  store.dispatch(setAppLockEnabled(true));
  const platform = {...createFakePlatform(), appLock: {requestUnlock}};
  render(<AppLockGate />, {wrapper: createWrapper({platform})});
  await act(async () => {});
};

const notifyState = state => AppState.addEventListener.mock.lastCall[1](state);

const leaveAppFor = async durationMs => {
  act(() => notifyState('background'));
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + durationMs);
  await act(async () => notifyState('active'));
};

const findUnlockButton = () => screen.queryByRole('button', {name: 'Unlock'});

test('the app stays locked when the prompt is cancelled', async () => {
  await launchApp(async () => false);

  expect(findUnlockButton()).toBeOnTheScreen();
});

test('the app opens after a successful prompt', async () => {
  await launchApp(async () => true);

  expect(findUnlockButton()).toBeNull();
});

test.each([
  [5_000, 1],
  [60_000, 2],
])(
  'after %i ms in the background the prompt count is %i',
  async (durationMs, expectedCount) => {
    const requestUnlock = jest.fn(async () => true);
    await launchApp(requestUnlock);

    await leaveAppFor(durationMs);

    expect(requestUnlock).toHaveBeenCalledTimes(expectedCount);
  },
);

test('the content is covered while the app is in the background', async () => {
  await launchApp(async () => true);

  act(() => notifyState('background'));

  expect(screen.getByTestId('app-lock-cover')).toBeOnTheScreen();
});

test('a short absence leaves no cover', async () => {
  await launchApp(async () => true);

  await leaveAppFor(5_000);

  expect(screen.queryByTestId('app-lock-cover')).toBeNull();
});
