import notifee, {AndroidVisibility, EventType} from '@notifee/react-native';
import {waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {nativeNotifications, registerPressHandlers} from './notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

test('notifications use a channel that hides them on the lock screen', async () => {
  await nativeNotifications.displayNotification({
    id: '1',
    title: 'Clasp',
    body: 'New',
  });

  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({visibility: AndroidVisibility.PRIVATE}),
  );
});

describe('a press', () => {
  const listener = jest.fn();
  let removeListener;

  const addListener = () => {
    removeListener = nativeNotifications.onPress(listener);
  };
  const emitPress = () =>
    notifee.onForegroundEvent.mock.lastCall[0]({type: EventType.PRESS});

  beforeEach(registerPressHandlers);
  afterEach(() => {
    removeListener();
    jest.restoreAllMocks();
  });

  test('calls the listener', async () => {
    addListener();

    await emitPress();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reaches a listener that is added later', async () => {
    await emitPress();

    addListener();

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });

  test('that launched the Android app calls the listener', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifee.getInitialNotification.mockResolvedValueOnce({notification: {}});

    addListener();

    await waitFor(() => expect(listener).toHaveBeenCalledTimes(1));
  });
});
