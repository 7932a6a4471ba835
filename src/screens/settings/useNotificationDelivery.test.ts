import {onlineManager} from '@tanstack/react-query';
import {act, waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../../test/api';
import * as mockSocketModule from '../../../test/fakes/socket';
import {renderScreen} from '../../../test/render';
import {useNotificationDelivery} from './useNotificationDelivery';

jest.mock('socket.io-client', () => mockSocketModule);

const push = {
  registerDevice: jest.fn(async () => 'device-token'),
  onMessage: () => () => {},
};

const NotificationDelivery = () => {
  useNotificationDelivery();
  return null;
};

test('push registration waits until the device is online', async () => {
  mockRoute('get', '/notifications/settings', {mutedCategories: []});
  const requests = mockRoute('put', '/notifications/device');
  onlineManager.setOnline(false);
  renderScreen(NotificationDelivery, {providers: {push}});
  await act(async () => mockSocketModule.setConnected(true));
  expect(push.registerDevice).not.toHaveBeenCalled();

  act(() => onlineManager.setOnline(true));

  await waitFor(() =>
    expect(requests).toMatchObject([{body: {token: 'device-token'}}]),
  );
});
