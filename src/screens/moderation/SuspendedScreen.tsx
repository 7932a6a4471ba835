import {useQueryClient} from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useExportData} from '../../api/account';
import {useSignOut} from '../../api/auth';
import {ownProfileKey} from '../../api/queryClient';
import type {ModerationNotice} from '../../api/schema';
import {useStanding} from '../../api/standing';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {RowsSkeleton} from '../../components/feedback/Skeleton';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';
import {Logo} from '../../components/Logo';
import type {ScreenProps} from '../../navigation/types';
import {NoticeCard} from './components/NoticeCard';
import {StatusHeader} from './components/StatusHeader';

const SuspendedScreen = ({navigation}: ScreenProps<'Suspended'>) => {
  const {t} = useTranslation(['moderation', 'legal']);
  const queryClient = useQueryClient();
  const standing = useStanding();
  const signOut = useSignOut();
  const {exportData, isPending: isExporting} = useExportData();
  const isLifted = standing.data?.status === 'active';

  // The reloaded profile makes the navigator leave this screen.
  useEffect(() => {
    if (isLifted) {
      queryClient.invalidateQueries({queryKey: ownProfileKey});
    }
  }, [isLifted, queryClient]);

  const renderNotices = (isIncluded: (notice: ModerationNotice) => boolean) =>
    standing.data?.notices
      .filter(notice => notice.isActive && isIncluded(notice))
      .map(notice => <NoticeCard key={notice.id} notice={notice} />);

  return (
    <Screen variant="tab" title={<Logo />}>
      <StatusHeader
        icon={ShieldBan}
        title={t('suspended.title')}
        body={t('suspended.body')}
      />
      <QueryBoundary query={standing} skeleton={<RowsSkeleton rowCount={2} />}>
        {() => renderNotices(({kind}) => kind === 'suspend')}
      </QueryBoundary>
      <Column>
        <ListRow
          icon={BookOpen}
          title={t('legal:rules.title')}
          onPress={() => navigation.navigate('Legal', {page: 'rules'})}
        />
        <ListRow
          icon={Mail}
          title={t('legal:contact.title')}
          onPress={() => navigation.navigate('Legal', {page: 'contact'})}
        />
        <ListRow
          icon={Download}
          title={t('suspended.export')}
          value={isExporting ? t('suspended.exporting') : undefined}
          onPress={isExporting ? undefined : exportData}
        />
        <ListRow
          icon={LogOut}
          title={t('suspended.signOut')}
          onPress={signOut.mutate}
        />
        <ListRow
          icon={Trash}
          color="danger"
          title={t('suspended.delete')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Column>
      {renderNotices(({kind}) => kind !== 'suspend')}
    </Screen>
  );
};

export default SuspendedScreen;
