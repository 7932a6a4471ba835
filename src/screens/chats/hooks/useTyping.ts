import {useEffect, useRef, useState} from 'react';
import {useSocketEvent} from '../../../hooks/useSocketEvent';
import {emitTransientEvent} from '../../../realtime/socket';

const TYPING_EMIT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

export const useIsPeerTyping = (conversationId: string): boolean => {
  // The event is kept, not a flag, because a list row is recycled for another conversation.
  const [typing, setTyping] = useState<{conversationId: string} | null>(null);

  useSocketEvent('conversation:typing', event => {
    if (event.conversationId === conversationId) {
      setTyping(event);
    }
  });
  useSocketEvent('message:new', message => {
    if (message.conversationId === typing?.conversationId) {
      setTyping(null);
    }
  });
  useEffect(() => {
    const timer =
      typing && setTimeout(() => setTyping(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [typing]);

  return typing?.conversationId === conversationId;
};

/** Returns the function to call on every keystroke. */
export const useTypingSignal = (conversationId: string): (() => void) => {
  const lastEmitTime = useRef(0);
  return () => {
    if (Date.now() - lastEmitTime.current >= TYPING_EMIT_INTERVAL_MS) {
      lastEmitTime.current = Date.now();
      emitTransientEvent('typing:send', {conversationId});
    }
  };
};
