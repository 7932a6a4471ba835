import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useMe} from '../../api/me';
import type {VerificationStatus} from '../../api/schema';
import {useVerificationStatus} from '../../api/verification';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {QueryBoundary} from '../../components/feedback/QueryBoundary';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {UserRow} from '../../components/people/UserRow';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {RankCard} from './components/RankCard';
import {RankList} from './components/RankList';
import {getNextStep} from './ranks';

const VerificationDetails = ({status}: {status: VerificationStatus}) => {
  const {t} = useTranslation('profile');
  return (
    <>
      <RankCard status={status} />
      {status.selfieState === 'pending' && (
        <Notice icon={Clock} body={t('verification.pendingNotice')} />
      )}
      {status.rejectionReason && (
        <Notice
          tone="danger"
          body={t(`verification.rejections.${status.rejectionReason}`)}
        />
      )}
      <Section title={t('verification.ranksTitle')}>
        <RankList currentRank={status.rank} />
      </Section>
      {status.vouchers.length > 0 && (
        <Section title={t('verification.vouchers')}>
          <View style={styles.vouchers}>
            {status.vouchers.map(user => (
              <UserRow key={user.id} user={user} />
            ))}
          </View>
        </Section>
      )}
    </>
  );
};

const VerificationScreen = ({navigation}: ScreenProps<'Verification'>) => {
  const {t} = useTranslation('profile');
  const hasPhoto = useMe().photos.length > 0;
  const query = useVerificationStatus();
  const step = query.data && getNextStep(query.data, hasPhoto);
  const hasAction = step && step !== 'awaitReview' && step !== 'complete';

  const stepActions = {
    addPhoto: () => navigation.navigate('EditProfile'),
    takeSelfie: () => navigation.navigate('Selfie'),
    collectVouches: () => navigation.navigate('Friends', {pane: 'friends'}),
    becomeMember: () => navigation.navigate('Paywall'),
  };

  return (
    <Screen
      title={t('verification.title')}
      footer={
        hasAction && (
          <Button
            label={t(`verification.stepActions.${step}`)}
            onPress={stepActions[step]}
          />
        )
      }>
      <QueryBoundary query={query}>
        {status => <VerificationDetails status={status} />}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({vouchers: {marginHorizontal: -spacing.lg}});

export default VerificationScreen;
