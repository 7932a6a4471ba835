import {EventEmitter} from 'node:events';

/** Replaces socket.io-client: `jest.mock('socket.io-client', () => require(<this file>))`. */
const listeners = new EventEmitter().setMaxListeners(0);
let connectionCount = 0;

export const fakeSocket = {
  id: undefined,
  connected: false,
  active: false,
  auth: undefined,
  on: (name, listener) => listeners.on(name, listener) && fakeSocket,
  off: (name, listener) => listeners.off(name, listener) && fakeSocket,
  connect: jest.fn(() => fakeSocket),
  disconnect: jest.fn(() => fakeSocket),
  emit: jest.fn(),
  timeout: jest.fn(() => fakeSocket),
  emitWithAck: jest.fn(),
};

export const io = () => fakeSocket;

export const receiveEvent = (name: string, payload?: unknown) => {
  listeners.emit(name, payload);
};

export const setConnected = (isConnected: boolean) => {
  fakeSocket.connected = isConnected;
  fakeSocket.id = isConnected ? `connection-${++connectionCount}` : undefined;
  receiveEvent(isConnected ? 'connect' : 'disconnect', 'transport close');
};

afterEach(() => {
  Object.assign(fakeSocket, {id: undefined, connected: false, active: false});
  fakeSocket.emitWithAck.mockReset();
});
