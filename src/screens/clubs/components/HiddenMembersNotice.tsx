import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBanHiddenMembers} from '../../../api/clubs';
import type {ClubDetail} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';
import {Notice} from '../../../components/feedback/Notice';
import {spacing} from '../../../theme';

/** Lets the owner ban the members whom a block or a suspension keeps out of the list. */
export const HiddenMembersNotice = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation(['clubs', 'events']);
  const {mutate: banHiddenMembers} = useBanHiddenMembers(club.id);
  const count = club.hiddenMemberCount;
  if (!count) {
    return null;
  }

  const confirmBan = async () => {
    const isConfirmed = await confirmAction({
      title: t('hiddenMembers.title'),
      body: t('hiddenMembers.body'),
      confirmLabel: t('roleActions.ban.label'),
    });
    if (isConfirmed) {
      banHiddenMembers();
    }
  };

  return (
    <View style={styles.notice}>
      <Notice
        icon={EyeOff}
        body={t('hiddenMembers.notice', {count})}
        action={{label: t('events:bans.confirm'), onPress: confirmBan}}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
