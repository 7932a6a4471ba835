import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {QueryClientProvider} from '@tanstack/react-query';
import {render} from '@testing-library/react-native';
import {Provider as StoreProvider} from 'react-redux';
import {configureApiClient} from '../src/api/client';
import {OwnProfileContext} from '../src/api/me';
import {queryClient} from '../src/api/queryClient';
import {Overlays} from '../src/components/feedback/Overlays';
import {ServicesContext} from '../src/services/context';
import {store} from '../src/store';
import {API_URL} from './api';
import {createFakePlatform} from './fakes/platform';
import {buildOwnProfile} from './fixtures';

const Stack = createNativeStackNavigator();

/** Builds a `wrapper` for renderHook. `me` overrides fields of the signed-in member. */
export const createWrapper = ({
  me = {},
  platform = createFakePlatform(),
  providers = {},
} = {}) => {
  const services = {
    config: {apiUrl: API_URL, webUrl: 'https://clasp.example'},
    platform,
    providers,
  };
  const profile = buildOwnProfile(me);
  configureApiClient({
    apiUrl: API_URL,
    tokenStore: platform.tokenStore,
    onSessionEnd: async () => {},
  });
  return ({children}) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <OwnProfileContext value={profile}>
            {children}
            <Overlays />
          </OwnProfileContext>
        </QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
};

/** Renders a screen. `onNavigate` receives `{name, params}` when it opens another. */
export const renderScreen = (
  Component,
  {params = undefined, platform = createFakePlatform(), ...options} = {},
) => {
  const onNavigate = jest.fn();
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer
      ref={navigationRef}
      onUnhandledAction={({payload}) =>
        onNavigate({name: payload?.name, params: payload?.params})
      }>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen
          name="Subject"
          component={Component}
          initialParams={params}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    {wrapper: createWrapper({platform, ...options})},
  );
  return {platform, onNavigate};
};
