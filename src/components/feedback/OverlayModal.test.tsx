import {render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {OverlayModal} from './OverlayModal';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android', 'web'])(
  'hiding reports one dismissal on %s',
  system => {
    jest.replaceProperty(Platform, 'OS', system);
    const onDismiss = jest.fn();
    const {rerender} = render(<OverlayModal visible onDismiss={onDismiss} />);

    rerender(<OverlayModal visible={false} onDismiss={onDismiss} />);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  },
);
