import Eraser from 'lucide-react-native/icons/eraser';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useTranslation} from 'react-i18next';
import {useDeleteAccount, useExportData} from '../../api/account';
import {Button} from '../../components/buttons/Button';
import {confirmAction} from '../../components/feedback/confirm';
import {Notice} from '../../components/feedback/Notice';
import {showToast} from '../../components/feedback/toast';
import {IconTile} from '../../components/layout/IconTile';
import {Intro} from '../../components/layout/Intro';
import {ListRow} from '../../components/layout/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Column} from '../../components/layout/Stack';

const CONSEQUENCES = [
  {key: 'hidden', icon: EyeOff},
  {key: 'erased', icon: Eraser},
  {key: 'messages', icon: MessageCircle},
] as const;

const DeleteAccountScreen = () => {
  const {t} = useTranslation('settings');
  const {exportData, isPending: isExporting} = useExportData();
  const deleteAccount = useDeleteAccount(() => showToast(t('deletion.done')));

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      body: t('deletion.confirmBody'),
      confirmLabel: t('deletion.confirm'),
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  };

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            label={t('export.title')}
            isLoading={isExporting}
            onPress={exportData}
          />
          <Button
            variant="danger"
            label={t('deletion.action')}
            isLoading={deleteAccount.isPending}
            onPress={confirmDeletion}
          />
        </>
      }>
      <Intro title={t('deletion.title')} />
      <Column gap="sm">
        {CONSEQUENCES.map(({key, icon}) => (
          <ListRow
            key={key}
            leading={<IconTile icon={icon} />}
            title={t(`deletion.${key}`)}
            subtitle={t(`deletion.${key}Hint`)}
          />
        ))}
      </Column>
      <Notice body={t('deletion.subscription')} />
    </Screen>
  );
};

export default DeleteAccountScreen;
