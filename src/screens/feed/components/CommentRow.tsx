import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDeleteComment} from '../../../api/comments';
import {useMe} from '../../../api/me';
import type {CommentDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {Touchable} from '../../../components/buttons/Touchable';
import {confirmAction} from '../../../components/feedback/confirm';
import {Column, Row} from '../../../components/layout/Stack';
import {Avatar} from '../../../components/people/Avatar';
import {UserName} from '../../../components/people/UserName';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatElapsedTime} from '../../../utils/format';
import {ModerationNotice} from './ModerationNotice';

interface CommentRowProps {
  comment: CommentDetail;
  postAuthorId: string;
}

const CommentMenu = ({comment, postAuthorId}: CommentRowProps) => {
  const {t} = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const deletion = useDeleteComment();
  const [sheetProps, openSheet] = useSheet();
  const isOwn = comment.author.id === me.id;

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('comments.deleteTitle'),
      body: t('comments.deleteBody'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deletion.mutate(comment);
    }
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('comments.options', {name: comment.author.displayName})}
        color="textMuted"
        size={18}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheetProps}
        actions={[
          !isOwn && {
            icon: Flag,
            label: t('common:actions.report'),
            onPress: () =>
              navigation.navigate('Report', {
                targetType: 'comment',
                targetId: comment.id,
                userId: comment.author.id,
              }),
          },
          (isOwn || postAuthorId === me.id) && {
            icon: Trash,
            label: t('common:actions.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
};

export const CommentRow = ({comment, postAuthorId}: CommentRowProps) => {
  const navigation = useNavigation();
  const {author} = comment;
  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={author.displayName}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('Profile', {userId: author.id})}
        style={styles.avatar}>
        <Avatar user={author} size={36} />
      </Touchable>
      <Column isFlexible gap="xs">
        <Column>
          <Row style={styles.byline}>
            <UserName user={author} variant="caption" />
            <Text variant="caption" color="textMuted">
              {formatElapsedTime(comment.createdAt)}
            </Text>
          </Row>
          <Text selectable>{comment.text}</Text>
        </Column>
        <ModerationNotice content={comment} />
      </Column>
      <CommentMenu key={comment.id} {...{comment, postAuthorId}} />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  byline: {flexWrap: 'wrap', columnGap: spacing.sm},
  avatar: {marginRight: spacing.md},
});
