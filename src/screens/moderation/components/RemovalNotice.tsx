import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ReportReason} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';

/** Tells an author that their content was removed, and leads to the appeal. */
export const RemovalNotice = ({reason}: {reason?: ReportReason | null}) => {
  const {t} = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <Notice
      tone="danger"
      body={
        reason
          ? t('removal.bodyWithReason', {reason: t(`reasons.${reason}`)})
          : t('removal.body')
      }
      action={{
        label: t('removal.details'),
        onPress: () => navigation.navigate('Standing'),
      }}
    />
  );
};
