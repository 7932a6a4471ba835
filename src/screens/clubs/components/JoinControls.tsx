import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {useSetClubMembership} from '../../../api/clubs';
import {useMe} from '../../../api/me';
import type {ClubDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {Text} from '../../../components/Text';

/** The footer of a club that the viewer has not joined. */
export const JoinControls = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const visibility = useMe().visibility.clubs ?? 'nobody';
  const setMembership = useSetClubMembership(club.id);

  if (club.viewerStatus === 'banned') {
    return <Notice body={t('errors.club_banned')} />;
  }
  if (club.viewerStatus === 'requested') {
    return (
      <>
        <Notice icon={Clock} body={t('join.pending')} />
        <Button
          variant="secondary"
          label={t('join.withdraw')}
          isLoading={setMembership.isPending}
          onPress={() => setMembership.mutate(false)}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={t(club.requiresApproval ? 'join.request' : 'join.join')}
        haptic="impact"
        isLoading={setMembership.isPending}
        onPress={() => setMembership.mutate(true)}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t(`join.visibility.${visibility}`)}
      </Text>
    </>
  );
};
