import type {UseQueryResult} from '@tanstack/react-query';
import {View} from 'react-native';
import {QueryFallback} from '../../components/feedback/QueryBoundary';
import {LogoMark} from '../../components/Logo';
import {createStyles} from '../../theme';

/** Shown while the member's own profile loads, or when it cannot be loaded. */
export const LaunchScreen = ({query}: {query: UseQueryResult}) => {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <QueryFallback query={query} skeleton={<LogoMark width={96} />} />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
}));
