import {v4 as createId} from 'uuid';
import {subscribeToEvent} from '../src/realtime/socket';
import type {PushService} from '../src/services/providers';

const deviceToken = `test-device-${createId()}`;

/** Emits a test push for each notification that arrives on the socket. */
export const fakePush: PushService = {
  registerDevice: async () => deviceToken,
  onMessage: listener =>
    subscribeToEvent('notification:new', () =>
      listener({id: createId(), title: 'Clasp', body: 'Test push'}),
    ),
};
