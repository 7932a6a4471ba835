import {useTranslation} from 'react-i18next';
import {
  useChangeRelationship,
  type RelationshipChange,
} from '../../../api/relationships';
import type {UserSummary} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';

const CONFIRMED_CHANGES = [
  'cancelRequest',
  'removeFriend',
  'removeFollower',
  'giveVouch',
  'withdrawVouch',
] as const satisfies RelationshipChange[];

const isConfirmedChange = (
  change: RelationshipChange,
): change is (typeof CONFIRMED_CHANGES)[number] =>
  CONFIRMED_CHANGES.some(confirmedChange => confirmedChange === change);

/** Returns `buildAction`, whose result spreads onto a button or a sheet action. */
export const useRelationshipActions = (
  user: Pick<UserSummary, 'id' | 'displayName'>,
) => {
  const {t} = useTranslation('profile');
  const {mutate: changeRelationship} = useChangeRelationship();

  const confirmChange = async (change: RelationshipChange) =>
    !isConfirmedChange(change) ||
    confirmAction({
      title: t(`confirmations.${change}.title`, {name: user.displayName}),
      body: t(`confirmations.${change}.body`),
      confirmLabel: t(`changes.${change}`),
      isDestructive: change !== 'giveVouch',
    });

  return (change: RelationshipChange) => ({
    label: t(`changes.${change}`),
    onPress: async () => {
      if (await confirmChange(change)) {
        changeRelationship({userId: user.id, change});
      }
    },
  });
};
