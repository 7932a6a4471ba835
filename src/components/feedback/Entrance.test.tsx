import {act, render, screen} from '@testing-library/react-native';
import {installFakeTimers} from '../../../test/timers';
import {Entrance} from './Entrance';

installFakeTimers();

test('content is opaque after its delay and animation', () => {
  render(<Entrance testID="content" effect="slide" delayMs={200} />);

  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByTestId('content')).toHaveAnimatedStyle({opacity: 1});
});
