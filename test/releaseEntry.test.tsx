import './nativeLibraries';
import notifee, {EventType} from '@notifee/react-native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {nativeTokenStore} from '../src/services/native/tokenStore';
import {store} from '../src/store';
import {startSession} from '../src/store/authSlice';
import {API_URL, buildPage, mockRoute} from './api';
import {buildEvent} from './eventFixtures';
import * as mockSocketModule from './fakes/socket';
import {buildOwnProfile, buildUserSummary} from './fixtures';
import {buildPost} from './posts';
import {installFakeTimers} from './timers';

jest.mock('socket.io-client', () => mockSocketModule);
installFakeTimers();

const consoleError = jest.spyOn(console, 'error');
let PhoneApp;
let emitNotificationEvent;

beforeAll(() => {
  // The library's mock answers en-US, whatever the supported languages are.
  jest
    .spyOn(require('react-native-localize'), 'findBestLanguageTag')
    .mockReturnValue({languageTag: 'en'});
  process.env.CLASP_API_URL = API_URL;
  process.env.CLASP_WEB_URL = 'https://clasp.example';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  PhoneApp = getComponent();
  [emitNotificationEvent] = notifee.onForegroundEvent.mock.lastCall;
});

afterEach(() => expect(consoleError).not.toHaveBeenCalled());

const launchApp = () => render(<PhoneApp />);

const launchSignedIn = async () => {
  const event = buildEvent({title: 'Second Skin'});
  mockRoute('get', '/*', buildPage([]));
  mockRoute('get', '/feed', buildPage([buildPost('1', {text: 'First post'})]));
  mockRoute('get', '/events', buildPage([event]));
  mockRoute('get', `/events/${event.id}`, event);
  mockRoute('get', '/discover/users', buildPage([buildUserSummary()]));
  mockRoute('get', '/me/counts', {friendCount: 3, clubCount: 1});
  mockRoute('get', '/me/verification', {rank: 0, vouchers: []});
  mockRoute('get', '/me', (_, request) => {
    const isAuthorized = request.headers.get('Authorization') === 'Bearer a';
    return isAuthorized ? buildOwnProfile() : new Response(null, {status: 403});
  });
  await nativeTokenStore.saveTokens({accessToken: 'a', refreshToken: 'r'});
  store.dispatch(startSession());
  launchApp();
};

test('signed out, the app opens on Welcome', async () => {
  launchApp();

  expect(await screen.findByText('Send me a code')).toBeVisible();
});

test('the splash screen is hidden after start-up', async () => {
  launchApp();

  await screen.findByText('Send me a code');

  expect(BootSplash.hide).toHaveBeenCalled();
});

test.each([
  ['Feed', 'First post'],
  ['Events', 'Second Skin'],
  ['Discover', 'Amara'],
  ['Chats', 'No chats yet'],
  ['Me', /3 friends/],
])('signed in, the %s tab shows its content', async (name, expectedText) => {
  await launchSignedIn();

  fireEvent.press(await screen.findByRole('tab', {name}));

  // toBeVisible reads only the first frame of content that Reanimated fades in.
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a notification pressed before start-up opens the inbox', async () => {
  await emitNotificationEvent({type: EventType.PRESS});

  await launchSignedIn();

  expect(await screen.findByText('Nothing new yet')).toBeVisible();
});
