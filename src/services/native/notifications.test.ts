import notifee, {AndroidVisibility, EventType} from '@notifee/react-native';
import {nativeNotifications} from './notifications';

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

test('pressing a notification calls the listener', async () => {
  const listener = jest.fn();
  nativeNotifications.onPress(listener);

  await notifee.onForegroundEvent.mock.calls[0][0]({type: EventType.PRESS});

  expect(listener).toHaveBeenCalledTimes(1);
});
