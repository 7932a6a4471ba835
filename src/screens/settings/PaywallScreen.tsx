import BadgeCheck from 'lucide-react-native/icons/badge-check';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../api/me';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {useGoBack} from '../../hooks/useGoBack';
import {useServices} from '../../services/context';
import {formatDate} from '../../utils/format';
import {MemberEmblem} from './components/MemberEmblem';
import {PaywallLayout} from './components/PaywallLayout';
import {PurchaseOffer} from './components/PurchaseOffer';

const PaywallScreen = () => {
  const {t} = useTranslation(['membership', 'common']);
  const {isMember, memberUntil} = useMe();
  const {billing} = useServices().providers;
  const goBack = useGoBack();
  const doneButton = (
    <Button label={t('common:actions.done')} onPress={goBack} />
  );

  if (isMember && memberUntil) {
    return (
      <PaywallLayout
        title={t('member.title')}
        subtitle={t('member.thanks')}
        emblem={<MemberEmblem />}
        footer={doneButton}>
        <Notice
          icon={BadgeCheck}
          body={t('member.until', {
            date: formatDate(memberUntil, 'dayMonthYear'),
          })}
        />
      </PaywallLayout>
    );
  }
  return billing ? (
    <PurchaseOffer billing={billing} />
  ) : (
    <PaywallLayout title={t('title')} footer={doneButton}>
      <Notice body={t('unavailable')} />
    </PaywallLayout>
  );
};

export default PaywallScreen;
