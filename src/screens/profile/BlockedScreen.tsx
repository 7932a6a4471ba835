import Ban from 'lucide-react-native/icons/ban';
import {useTranslation} from 'react-i18next';
import {useBlockedMembers} from '../../api/relationships';
import {EmptyState} from '../../components/feedback/EmptyState';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {BlockedRow} from './components/BlockedRow';

const BlockedScreen = ({navigation}: ScreenProps<'Blocked'>) => {
  const {t} = useTranslation('profile');
  const query = useBlockedMembers();

  return (
    <Screen layout="fixed" title={t('blocked.title')}>
      <PagedList
        query={query}
        keyExtractor={member => member.userId}
        renderItem={({item}) => <BlockedRow key={item.userId} member={item} />}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t('blocked.emptyTitle')}
            body={t('blocked.emptyBody')}
            secondaryAction={{
              label: t('me.rules'),
              onPress: () => navigation.navigate('Legal', {page: 'rules'}),
            }}
          />
        }
      />
    </Screen>
  );
};

export default BlockedScreen;
