import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {useSignOut} from '../../../api/auth';
import {IconButton} from '../../../components/buttons/IconButton';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';

/** The ways out for an account that cannot reach the settings yet. */
export const AccountMenu = () => {
  const {t} = useTranslation(['auth', 'settings', 'common']);
  const navigation = useNavigation();
  const signOut = useSignOut();
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheet}
        actions={[
          {
            icon: Mail,
            label: t('ageCheck.contact'),
            onPress: () => navigation.navigate('Legal', {page: 'contact'}),
          },
          {
            icon: LogOut,
            label: t('settings:signOut.action'),
            onPress: () => signOut.mutate(),
          },
          {
            icon: Trash,
            label: t('settings:deletion.action'),
            isDestructive: true,
            onPress: () => navigation.navigate('DeleteAccount'),
          },
        ]}
      />
    </>
  );
};
