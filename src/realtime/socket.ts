import {io, type Socket} from 'socket.io-client';
import {resolveApiUrl} from '../api/client';
import {ApiError} from '../api/errors';
import type {
  Acknowledgement,
  ClientEventName,
  ClientPayload,
  ServerEventName,
  ServerPayload,
} from './events';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

let sharedSocket: Socket | undefined;

/** The app's only socket. SocketProvider connects it. */
export const getSocket = (): Socket =>
  (sharedSocket ??= io(resolveApiUrl(''), {
    autoConnect: false,
    transports: ['websocket'],
  }));

/** Returns a function that removes the listener. */
export const subscribeToEvent = <Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerPayload<Name>) => void,
): (() => void) => {
  getSocket().on<string>(name, listener);
  return () => {
    getSocket().off<string>(name, listener);
  };
};

/** Drops the event while disconnected, because it would be outdated on arrival. */
export const emitTransientEvent = <Name extends ClientEventName>(
  name: Name,
  payload: ClientPayload<Name>,
): void => {
  if (getSocket().connected) {
    getSocket().emit(name, payload);
  }
};

/** Rejects with the code `unreachable` after a timeout or a disconnection. */
export const emitWithAcknowledgement = <Name extends ClientEventName>(
  name: Name,
  payload: ClientPayload<Name>,
): Promise<Acknowledgement<Name>> =>
  getSocket()
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck<string>(name, payload)
    .catch(() => {
      throw new ApiError('unreachable');
    });
