import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {OwnProfileContext, useOwnProfileQuery} from '../api/me';
import {useLanguageSync} from '../hooks/useLanguage';
import {SocketProvider} from '../realtime/SocketProvider';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {useServices} from '../services/context';
import {useAppSelector} from '../store/hooks';
import {useTheme} from '../theme';
import {getAccessStage} from './accessStage';
import {MemberEffects} from './MemberEffects';
import {StageStack} from './StageStack';
import {useStageLinking} from './useStageLinking';

export const RootNavigator = () => {
  const {t} = useTranslation();
  const {platform} = useServices();
  const {scheme, colors} = useTheme();
  const isRestoring = useIsRestoring();
  const isSignedIn = useAppSelector(state => state.auth.isSignedIn);
  const profileQuery = useOwnProfileQuery(isSignedIn);
  const profile = (isSignedIn && profileQuery.data) || null;
  const stage = getAccessStage(profile);
  const linkingProps = useStageLinking(stage);
  useLanguageSync(profile);

  useEffect(() => {
    if (!isRestoring) {
      platform.device.hideSplash?.();
    }
  }, [isRestoring, platform]);

  if (isSignedIn && !profile) {
    return <LaunchScreen query={profileQuery} />;
  }
  if (!linkingProps) {
    return null;
  }
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // The key discards every screen of a stage, and its state, when the stage ends.
  return (
    <OwnProfileContext key={stage} value={profile}>
      <NavigationContainer
        {...linkingProps}
        theme={{
          ...baseTheme,
          colors: {...baseTheme.colors, background: colors.surface},
        }}
        // The browser's history and tab title must not reveal what was viewed.
        documentTitle={{formatter: () => t('appName')}}>
        {stage === 'member' ? (
          <SocketProvider>
            <MemberEffects />
            <StageStack stage={stage} />
          </SocketProvider>
        ) : (
          <StageStack stage={stage} />
        )}
      </NavigationContainer>
    </OwnProfileContext>
  );
};
