/**
 * Lists update on timers. Testing Library advances fake timers inside act(),
 * while real ones can fire outside it. The mock server needs the rest real.
 */
export const installFakeTimers = () =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
