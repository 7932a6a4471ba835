import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUnblockUser} from '../../../api/relationships';
import type {BlockedMember} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {ListRow} from '../../../components/layout/ListRow';
import {Row} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useIsCompactLayout} from '../../../hooks/useIsCompactLayout';
import {spacing} from '../../../theme';
import {formatDate} from '../../../utils/format';

export const BlockedRow = ({member}: {member: BlockedMember}) => {
  const {t} = useTranslation('profile');
  const {navigate} = useNavigation();
  const {mutate: unblockUser, isPending} = useUnblockUser();
  const isCompactLayout = useIsCompactLayout();
  const [sheetProps, openSheet] = useSheet();
  const {userId, displayName, conversationId} = member;
  const name = displayName ?? t('blocked.unavailable');

  const confirmUnblock = async () => {
    const isConfirmed = await confirmAction({
      title: t('blocked.unblockTitle', {name}),
      body: t('blocked.unblockBody'),
      confirmLabel: t('blocked.unblock'),
      isDestructive: false,
    });
    if (isConfirmed) {
      unblockUser(userId);
    }
  };

  const unblockButton = (
    <Button
      label={t('blocked.unblock')}
      variant="secondary"
      isCompact
      isLoading={isPending}
      onPress={confirmUnblock}
    />
  );

  return (
    <View style={styles.row}>
      <ListRow
        leading={<Avatar user={displayName ? {displayName} : null} size={48} />}
        title={name}
        subtitle={t('blocked.since', {
          date: formatDate(member.blockedAt, 'dayMonthYear'),
        })}
        trailing={
          <Row>
            {!isCompactLayout && unblockButton}
            <IconButton
              icon={Ellipsis}
              color="textMuted"
              label={t('connections.optionsFor', {name})}
              onPress={openSheet}
            />
          </Row>
        }
      />
      {isCompactLayout && (
        <Row style={styles.stackedAction}>{unblockButton}</Row>
      )}
      <ActionSheet
        {...sheetProps}
        title={name}
        actions={[
          conversationId !== null && {
            icon: MessageCircleWarning,
            label: t('blocked.reportThread'),
            description: t('blocked.reportThreadHint'),
            onPress: () => navigate('Thread', {conversationId}),
          },
          {
            icon: Flag,
            label: t('blocked.reportMember'),
            onPress: () =>
              navigate('Report', {targetType: 'user', targetId: userId}),
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: 2},
  stackedAction: {paddingLeft: 60, paddingBottom: spacing.md},
});
