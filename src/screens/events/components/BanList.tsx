import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useEventBans, useLiftEventBan} from '../../../api/eventManagement';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {PagedList} from '../../../components/layout/PagedList';
import {UserRow} from '../../../components/people/UserRow';
import {spacing} from '../../../theme';
import {LiftBanButton} from './LiftBanButton';

export const BanList = ({eventId}: {eventId: string}) => {
  const {t} = useTranslation('events');
  const liftBan = useLiftEventBan(eventId);
  return (
    <PagedList
      query={useEventBans(eventId)}
      keyExtractor={user => user.id}
      contentContainerStyle={styles.list}
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          title={t('bans.emptyTitle')}
          body={t('bans.emptyBody')}
        />
      }
      renderItem={({item}) => (
        <UserRow
          user={item}
          trailing={
            <LiftBanButton
              isLoading={liftBan.isPending && liftBan.variables === item.id}
              onPress={() => liftBan.mutate(item.id)}
            />
          }
        />
      )}
    />
  );
};

const styles = StyleSheet.create({list: {paddingTop: spacing.sm}});
