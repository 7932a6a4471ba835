import {useFocusEffect, useNavigation} from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import {useTranslation} from 'react-i18next';
import {useRefreshOwnSummary} from '../../api/users';
import {useVerificationStatus} from '../../api/verification';
import {IconButton} from '../../components/buttons/IconButton';
import {Screen} from '../../components/layout/Screen';
import {MeHeader} from './components/MeHeader';
import {MembershipCard} from './components/MembershipCard';
import {MeMenu} from './components/MeMenu';
import {RankCard} from './components/RankCard';

const MeScreen = () => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const {data: status} = useVerificationStatus();
  // A tab stays mounted, while other members change its counts and rank.
  useFocusEffect(useRefreshOwnSummary());

  return (
    <Screen
      variant="tab"
      title={t('common:tabs.me')}
      actions={
        <IconButton
          icon={Settings}
          label={t('me.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <MeHeader />
      <RankCard
        status={status}
        onPress={() => navigation.navigate('Verification')}
      />
      <MembershipCard />
      <MeMenu />
    </Screen>
  );
};

export default MeScreen;
