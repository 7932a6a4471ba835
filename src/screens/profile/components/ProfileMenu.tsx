import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserX from 'lucide-react-native/icons/user-x';
import {useTranslation} from 'react-i18next';
import type {MemberProfile} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {useGoBack} from '../../../hooks/useGoBack';
import {useShareLink} from '../../../hooks/useShareLink';
import {useConfirmBlock} from '../hooks/useConfirmBlock';
import {useRelationshipActions} from '../hooks/useRelationshipActions';

export const ProfileMenu = ({profile}: {profile: MemberProfile}) => {
  const {t} = useTranslation(['profile', 'common']);
  const navigation = useNavigation();
  const goBack = useGoBack();
  const shareLink = useShareLink();
  const confirmBlock = useConfirmBlock();
  const buildAction = useRelationshipActions(profile);
  const [sheetProps, openSheet] = useSheet();

  const reportMember = () =>
    navigation.navigate('Report', {
      targetType: 'user',
      targetId: profile.id,
      userId: profile.id,
    });

  const blockMember = async () => {
    if (await confirmBlock(profile)) {
      goBack();
    }
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="overlay"
        label={t('common:actions.more')}
        onPress={openSheet}
      />
      <ActionSheet
        {...sheetProps}
        title={profile.displayName}
        actions={[
          {
            icon: Share,
            label: t('common:actions.share'),
            onPress: () => shareLink(`/users/${profile.id}`),
          },
          profile.hasVouched && {
            ...buildAction('withdrawVouch'),
            icon: ShieldOff,
          },
          profile.isFollower && {...buildAction('removeFollower'), icon: UserX},
          profile.friendship === 'friends' && {
            ...buildAction('removeFriend'),
            icon: UserMinus,
          },
          {
            icon: Flag,
            label: t('common:actions.report'),
            isDestructive: true,
            onPress: reportMember,
          },
          {
            icon: Ban,
            label: t('block.action'),
            isDestructive: true,
            onPress: blockMember,
          },
        ]}
      />
    </>
  );
};
