import {notifyManager, onlineManager} from '@tanstack/react-query';
import {act, cleanup, configure} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {setUpTests} from 'react-native-reanimated';
import {queryClient} from '../src/api/queryClient';
import {store} from '../src/store';
import {endSession} from '../src/store/authSlice';
import {mockServer} from './api';

setUpTests();
// The preset's ScrollView has no native tag, which useScrollOffset warns about.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
configure({asyncUtilTimeout: 15_000});
notifyManager.setNotifyFunction(notify => act(notify));
// FlashList sets state in an animation frame, which must run inside act().
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback =>
  requestFrame(time => act(() => callback(time)));
// Garbage-collection timers would keep the test process alive.
queryClient.setDefaultOptions({
  queries: {...queryClient.getDefaultOptions().queries, gcTime: Infinity},
  mutations: {...queryClient.getDefaultOptions().mutations, gcTime: Infinity},
});

beforeAll(() => mockServer.listen({onUnhandledRequest: 'error'}));

afterEach(() => {
  cleanup();
  mockServer.resetHandlers();
  queryClient.clear();
  store.dispatch(endSession());
  onlineManager.setOnline(true);
});

afterAll(() => mockServer.close());
