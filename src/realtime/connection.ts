import {focusManager, onlineManager} from '@tanstack/react-query';
import {getAccessToken, refreshAccessToken} from '../api/client';
import {ownProfileKey, queryClient} from '../api/queryClient';
import type {ErrorResponse} from '../api/schema';
import {getSocket} from './socket';

export const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * Keeps the socket connected until the returned function is called. Socket.IO
 * retries network failures itself, but stops after a refusal by the server.
 */
export const maintainConnection = (): (() => void) => {
  const socket = getSocket();
  let isActive = true;
  let presentedToken: string | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const connectNow = () => {
    clearTimeout(retryTimer);
    if (isActive && onlineManager.isOnline() && !socket.connected) {
      // Disconnecting first cancels a pending back-off.
      socket.disconnect().connect();
    }
  };

  const connectLater = () => {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(connectNow, REFUSAL_RETRY_DELAY_MS);
  };

  const handleConnectError = ({data}: Error & {data?: ErrorResponse}) => {
    if (socket.active) {
      return;
    }
    if (data?.code === 'unauthorized') {
      refreshAccessToken(presentedToken).then(connectNow, connectLater);
    } else {
      // After a suspension, the reloaded profile ends the member stage.
      queryClient.invalidateQueries({queryKey: ownProfileKey, exact: true});
      connectLater();
    }
  };

  // The server's refusal of the next attempt says why it disconnected.
  const handleDisconnect = (reason: string) => {
    if (reason === 'io server disconnect') {
      connectNow();
    }
  };

  socket.auth = async sendAuth => {
    presentedToken = await getAccessToken().catch(() => undefined);
    sendAuth({token: presentedToken});
  };
  socket.on('connect_error', handleConnectError);
  socket.on('disconnect', handleDisconnect);
  const unsubscribeFocus = focusManager.subscribe(
    isFocused => isFocused && connectNow(),
  );
  const unsubscribeOnline = onlineManager.subscribe(isOnline =>
    isOnline ? connectNow() : socket.disconnect(),
  );
  connectNow();

  return () => {
    isActive = false;
    clearTimeout(retryTimer);
    unsubscribeFocus();
    unsubscribeOnline();
    socket.off('connect_error', handleConnectError);
    socket.off('disconnect', handleDisconnect);
    socket.disconnect();
  };
};
