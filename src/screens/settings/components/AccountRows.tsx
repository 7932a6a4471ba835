import {useNavigation} from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Scale from 'lucide-react-native/icons/scale';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useExportData, useSignOutEverywhere} from '../../../api/account';
import {useSignOut} from '../../../api/auth';
import {useMe} from '../../../api/me';
import {confirmAction} from '../../../components/feedback/confirm';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {useTheme} from '../../../theme';

export const AccountRows = () => {
  const {t} = useTranslation(['settings', 'membership', 'moderation']);
  const {colors} = useTheme();
  const navigation = useNavigation();
  const me = useMe();
  const {exportData, isPending: isExporting} = useExportData();
  const mutations = {
    signOut: useSignOut(),
    signOutEverywhere: useSignOutEverywhere(),
  };

  const confirmSignOut = async (scope: keyof typeof mutations) => {
    const isConfirmed = await confirmAction({
      title: t(`${scope}.title`),
      body: t(`${scope}.body`),
      confirmLabel: t(`${scope}.action`),
    });
    if (isConfirmed) {
      mutations[scope].mutate();
    }
  };

  return (
    <Column>
      <ListRow
        icon={Mail}
        title={t('email.title')}
        subtitle={me.email}
        onPress={() => navigation.navigate('ChangeEmail')}
      />
      <ListRow
        icon={BadgeCheck}
        title={t('membership:name')}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={Scale}
        title={t('moderation:standing.title')}
        onPress={() => navigation.navigate('Standing')}
      />
      <ListRow
        icon={Download}
        title={t('export.title')}
        subtitle={t('export.hint')}
        trailing={
          isExporting && <ActivityIndicator aria-hidden color={colors.brand} />
        }
        onPress={isExporting ? undefined : exportData}
      />
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        trailing={null}
        onPress={() => confirmSignOut('signOut')}
      />
      <ListRow
        icon={MonitorSmartphone}
        title={t('signOutEverywhere.action')}
        trailing={null}
        onPress={() => confirmSignOut('signOutEverywhere')}
      />
      <ListRow
        icon={Trash}
        color="danger"
        title={t('deletion.action')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Column>
  );
};
