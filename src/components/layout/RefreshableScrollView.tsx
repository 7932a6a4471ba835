import {useQueryClient} from '@tanstack/react-query';
import {
  useContext,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useScrollToTopOnTabPress} from '../../hooks/useScrollToTopOnTabPress';
import {useTheme} from '../../theme';
import {CoverScrollContext} from './coverScroll';

interface RefreshableScrollViewProps {
  /** The first parts of the query keys that a pull reloads. */
  queryDomains: string[];
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export const RefreshableScrollView = ({
  queryDomains,
  children,
  ref,
}: RefreshableScrollViewProps) => {
  const {colors} = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const scrollProps = useContext(CoverScrollContext);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollRef.current!, []);
  useScrollToTopOnTabPress(scrollRef);

  const refreshQueries = async () => {
    setIsRefreshing(true);
    await Promise.all(
      queryDomains.map(domain =>
        queryClient.invalidateQueries({queryKey: [domain]}),
      ),
    );
    setIsRefreshing(false);
  };

  return (
    <ScrollView
      ref={scrollRef}
      {...scrollProps}
      // Also governs taps in the sheets that its content opens.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing && isOnline}
          onRefresh={refreshQueries}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({content: {flexGrow: 1}});
