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

const leaveAppFor = async durationMs => {
  const [, notifyState] = AppState.addEventListener.mock.calls.at(-1);
  notifyState('background');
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
