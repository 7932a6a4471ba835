import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {useClubs} from '../../api/clubs';
import {IconButton} from '../../components/buttons/IconButton';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';
import {ClubList} from './components/ClubList';

const OwnClubsScreen = ({navigation}: ScreenProps<'Clubs'>) => {
  const {t} = useTranslation('clubs');
  const query = useClubs({isJoined: true});
  return (
    <Screen
      title={t('ownClubs')}
      layout="fixed"
      actions={
        <IconButton
          icon={Plus}
          label={t('startClub')}
          onPress={() => navigation.navigate('ClubForm')}
        />
      }>
      <ClubList
        query={query}
        emptyState={
          <EmptyState
            illustration="clubs"
            title={t('noOwnClubs.title')}
            body={t('noOwnClubs.body')}
            action={{
              label: t('noOwnClubs.action'),
              onPress: () =>
                navigation.popTo('Tabs', {
                  screen: 'Discover',
                  params: {pane: 'clubs'},
                }),
            }}
          />
        }
      />
    </Screen>
  );
};

export default OwnClubsScreen;
