import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {useBlockUser} from '../../../api/relationships';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {Column} from '../../../components/layout/Stack';
import {usePlatform} from '../../../services/context';
import {StatusHeader} from './StatusHeader';

interface ReportReceiptProps {
  isDuplicate: boolean;
  userId?: string;
  onDone: () => void;
}

export const ReportReceipt = ({
  isDuplicate,
  userId,
  onDone,
}: ReportReceiptProps) => {
  const {t} = useTranslation(['moderation', 'common']);
  const {device} = usePlatform();
  const me = useMe();
  const block = useBlockUser();
  const canBlock = userId && userId !== me.id && !block.isSuccess;

  useEffect(() => device.triggerHaptic?.('success'), [device]);

  return (
    <>
      <StatusHeader
        icon={ShieldCheck}
        title={t(isDuplicate ? 'report.duplicateTitle' : 'report.sentTitle')}
        body={t(isDuplicate ? 'report.duplicateBody' : 'report.sentBody')}
      />
      <Column gap="sm">
        {block.isSuccess && <Notice icon={Ban} body={t('report.blocked')} />}
        {canBlock ? (
          <>
            <Notice body={t('report.blockHint')} />
            <Button
              variant="secondary"
              icon={Ban}
              label={t('report.block')}
              isLoading={block.isPending}
              onPress={() => block.mutate(userId)}
            />
          </>
        ) : null}
        <Button label={t('common:actions.done')} onPress={onDone} />
      </Column>
    </>
  );
};
