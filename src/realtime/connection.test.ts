import {focusManager, onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {mockRoute} from '../../test/api';
import {fakeSocket, receiveEvent} from '../../test/fakes/socket';
import {createWrapper} from '../../test/render';
import {maintainConnection, REFUSAL_RETRY_DELAY_MS} from './connection';

jest.mock('socket.io-client', () => require('../../test/fakes/socket'));

let closeConnection: () => void;

const readAuth = () => new Promise(resolve => fakeSocket.auth(resolve));

beforeEach(() => {
  // Configures the API client with the fake token store.
  createWrapper();
  closeConnection = maintainConnection();
  jest.clearAllMocks();
});

afterEach(() => {
  closeConnection();
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a rejected token is refreshed before the next attempt', async () => {
  mockRoute('post', '/auth/refresh', {accessToken: 'new', refreshToken: 'r'});
  expect(await readAuth()).toEqual({token: 'access'});

  receiveEvent('connect_error', {data: {code: 'unauthorized'}});

  await waitFor(() => expect(fakeSocket.connect).toHaveBeenCalled());
  expect(await readAuth()).toEqual({token: 'new'});
});

test('another refusal is retried after a delay', () => {
  jest.useFakeTimers();

  receiveEvent('connect_error', {data: {code: 'service_unavailable'}});
  expect(fakeSocket.connect).not.toHaveBeenCalled();
  jest.advanceTimersByTime(REFUSAL_RETRY_DELAY_MS);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('returning to the foreground reconnects', () => {
  focusManager.setFocused(false);
  focusManager.setFocused(true);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('a restored network reconnects', () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);

  expect(fakeSocket.connect).toHaveBeenCalledTimes(1);
});

test('a closed connection stays closed', () => {
  receiveEvent('connect_error', {data: {code: 'service_unavailable'}});

  closeConnection();
  focusManager.setFocused(true);

  expect(fakeSocket.disconnect).toHaveBeenCalled();
  expect(fakeSocket.connect).not.toHaveBeenCalled();
});
