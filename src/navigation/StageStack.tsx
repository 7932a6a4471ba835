import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useEffect, type ComponentProps, type ReactNode} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {CrashBoundary} from '../components/feedback/CrashBoundary';
import type {AccessStage} from './accessStage';
import {schedulePreload} from './lazyScreen';
import {RailLayout} from './RailLayout';
import {getStageScreens} from './screens';
import {TabNavigator} from './TabNavigator';
import type {RootParams} from './types';

const Stack = createNativeStackNavigator<RootParams>();

const PRELOAD_DELAY_MS = 3000;

// Neither is a native modal, above which iOS cannot show the app's dialogs.
const PRESENTATION_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  modal: {animation: 'slide_from_bottom'},
  transparent: {
    presentation: 'containedTransparentModal',
    animation: 'none',
    contentStyle: {backgroundColor: 'transparent'},
  },
};

const renderInBoundary = ({children}: {children: ReactNode}) => (
  <CrashBoundary>{children}</CrashBoundary>
);

const renderWithRail = (props: ComponentProps<typeof RailLayout>) => (
  <RailLayout {...props} />
);

export const StageStack = ({stage}: {stage: AccessStage}) => {
  const isMotionReduced = useReducedMotion();

  useEffect(
    () => schedulePreload(getStageScreens(stage), PRELOAD_DELAY_MS),
    [stage],
  );

  return (
    <Stack.Navigator
      layout={stage === 'member' ? renderWithRail : undefined}
      screenOptions={{headerShown: false}}
      screenLayout={renderInBoundary}>
      {stage === 'member' && (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      )}
      {getStageScreens(stage).map(({name, LazyScreen, presentation}) => (
        <Stack.Screen
          key={name}
          name={name}
          component={LazyScreen}
          options={{
            ...(presentation && PRESENTATION_OPTIONS[presentation]),
            ...(isMotionReduced && {animation: 'none'}),
          }}
        />
      ))}
    </Stack.Navigator>
  );
};
