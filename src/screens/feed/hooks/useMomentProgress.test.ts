import {renderHook} from '@testing-library/react-native';
import {useMomentProgress} from './useMomentProgress';

const onEnd = jest.fn();

const renderTimer = () =>
  renderHook(isPaused => useMomentProgress({isTimed: true, isPaused, onEnd}), {
    initialProps: false,
  });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a paused photo does not end', () => {
  renderTimer().rerender(true);

  jest.advanceTimersByTime(60_000);

  expect(onEnd).not.toHaveBeenCalled();
});

test('a resumed photo ends after the rest of its 6 seconds', () => {
  const {rerender} = renderTimer();
  jest.advanceTimersByTime(4000);
  rerender(true);
  rerender(false);

  jest.advanceTimersByTime(2000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});
