import {useEffect, useEffectEvent} from 'react';
import type {ServerEventName, ServerPayload} from '../realtime/events';
import {getSocket, subscribeToEvent} from '../realtime/socket';

export const useSocketEvent = <Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerPayload<Name>) => void,
): void => {
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => subscribeToEvent(name, payload => handleEvent(payload)),
    [name],
  );
};

/** Calls `listener` whenever events may have been missed, so that it can refetch. */
export const useSocketResync = (listener: () => void): void => {
  const handleResync = useEffectEvent(listener);
  useEffect(() => {
    const resync = () => handleResync();
    getSocket().on('connect', resync).on('resync', resync);
    return () => {
      getSocket().off('connect', resync).off('resync', resync);
    };
  }, []);
};
