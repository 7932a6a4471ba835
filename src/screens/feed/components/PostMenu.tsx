import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {useDeletePost} from '../../../api/posts';
import type {PostDetail} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {confirmAction} from '../../../components/feedback/confirm';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useShareLink} from '../../../hooks/useShareLink';
import type {ColorName} from '../../../theme';

interface PostMenuProps {
  post: PostDetail;
  color?: ColorName;
  onOpen?: () => void;
  onDeleted?: () => void;
}

export const PostMenu = ({
  post,
  color = 'textMuted',
  onOpen,
  onDeleted,
}: PostMenuProps) => {
  const {t} = useTranslation(['feed', 'common']);
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const deletion = useDeletePost();
  const [sheetProps, openSheet] = useSheet();
  const isOwn = useMe().id === post.author.id;
  const {clubId, eventId, audienceName} = post;

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('post.deleteTitle'),
      body: t('post.deleteBody'),
      confirmLabel: t('common:actions.delete'),
    });
    if (isConfirmed) {
      deletion.mutate(post.id, {onSuccess: onDeleted});
    }
  };

  const openReport = () =>
    navigation.navigate('Report', {
      targetType: 'post',
      targetId: post.id,
      userId: post.author.id,
    });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common:actions.more')}
        color={color}
        size={20}
        onPress={() => {
          onOpen?.();
          openSheet();
        }}
      />
      <ActionSheet
        {...sheetProps}
        actions={[
          clubId !== null && {
            icon: UsersRound,
            label: audienceName ?? '',
            onPress: () => navigation.navigate('Club', {clubId}),
          },
          eventId !== null && {
            icon: CalendarDays,
            label: audienceName ?? '',
            onPress: () => navigation.navigate('Event', {eventId}),
          },
          post.kind === 'post' && {
            icon: Share,
            label: t('common:actions.share'),
            onPress: () => shareLink(`/posts/${post.id}`),
          },
          {
            icon: isOwn ? Trash : Flag,
            label: t(isOwn ? 'common:actions.delete' : 'common:actions.report'),
            isDestructive: true,
            onPress: isOwn ? confirmDeletion : openReport,
          },
        ]}
      />
    </>
  );
};
