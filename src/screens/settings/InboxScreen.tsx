import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useInbox, useMarkInboxRead} from '../../api/notifications';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {InboxRow} from './components/InboxRow';
import {PermissionNotice} from './components/PermissionNotice';

const InboxScreen = ({navigation}: ScreenProps<'Notifications'>) => {
  const {t} = useTranslation('notifications');
  const inbox = useInbox();
  const {mutate: markRead} = useMarkInboxRead();
  const newestUnreadTime = inbox.data?.find(item => !item.isRead)?.createdAt;

  useEffect(() => {
    if (newestUnreadTime) {
      markRead(newestUnreadTime);
    }
  }, [newestUnreadTime, markRead]);

  return (
    <Screen
      layout="fixed"
      title={t('title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <PagedList
        query={inbox}
        keyExtractor={item => item.id}
        renderItem={({item}) => <InboxRow item={item} />}
        ListHeaderComponent={
          <View style={styles.notice}>
            <PermissionNotice />
          </View>
        }
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            body={t('empty.body')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});

export default InboxScreen;
