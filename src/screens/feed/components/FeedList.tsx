import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../../api/errors';
import type {FeedFilter, PostDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Entrance} from '../../../components/feedback/Entrance';
import {ConnectionBanner} from '../../../components/feedback/OfflineBanner';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {radii, spacing} from '../../../theme';
import {useStableFeed} from '../hooks/useStableFeed';
import {PostCardList} from './PostCardList';

const EmptyFeed = () => {
  const {t} = useTranslation('feed');
  const navigation = useNavigation();
  const openDiscover = (pane: 'people' | 'clubs') =>
    navigation.navigate('Tabs', {screen: 'Discover', params: {pane}});
  return (
    <EmptyState
      illustration="people"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.findPeople'),
        onPress: () => openDiscover('people'),
      }}
      secondaryAction={{
        label: t('empty.browseClubs'),
        onPress: () => openDiscover('clubs'),
      }}
    />
  );
};

interface FeedListProps {
  filter: FeedFilter;
  header: ReactElement;
}

export const FeedList = ({filter, header}: FeedListProps) => {
  const {t} = useTranslation('feed');
  const listRef = useRef<FlashListRef<PostDetail>>(null);
  const feed = useStableFeed(filter);
  const isOnline = useIsOnline();

  const jumpToNewPosts = () => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    feed.showNewPosts();
  };

  return (
    <>
      {isOnline && feed.query.isRefetchError && (
        <ConnectionBanner text={getErrorMessage(feed.query.error)} />
      )}
      <PostCardList
        ref={listRef}
        query={feed.query}
        ListHeaderComponent={header}
        emptyState={<EmptyFeed />}
        onScroll={event =>
          feed.trackScrollOffset(event.nativeEvent.contentOffset.y)
        }
      />
      {feed.hasNewPosts && (
        <Entrance effect="zoom" style={styles.pill}>
          <Button
            isCompact
            haptic="selection"
            icon={ArrowUp}
            label={t('newPosts')}
            onPress={jumpToNewPosts}
          />
        </Entrance>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: '0 4px 14px rgba(8, 12, 20, 0.3)',
  },
});
