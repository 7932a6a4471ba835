import {useNavigation} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClubMembers} from '../../../api/clubs';
import type {ClubDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {QueryBoundary} from '../../../components/feedback/QueryBoundary';
import {Column} from '../../../components/layout/Stack';
import {spacing} from '../../../theme';
import {isClubAdmin} from '../permissions';
import {ClubMemberRow} from './ClubMemberRow';

/** The first page of members, with a way to the full, searchable list. */
export const ClubMemberPreview = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation(['clubs', 'common']);
  const navigation = useNavigation();
  const query = useClubMembers(club.id);
  const privateCount = club.memberCount - (query.data?.length ?? 0);
  return (
    <QueryBoundary query={query}>
      {members => (
        <View style={styles.list}>
          {members.map(member => (
            <ClubMemberRow key={member.user.id} club={club} member={member} />
          ))}
          <Column gap="md" style={styles.footer}>
            {!query.hasNextPage && privateCount > 0 && (
              <Notice
                icon={EyeOff}
                body={t('members.privateCount', {count: privateCount})}
              />
            )}
            {(query.hasNextPage || isClubAdmin(club)) && (
              <Button
                variant="secondary"
                label={t(
                  isClubAdmin(club) ? 'manageMembers' : 'common:actions.seeAll',
                )}
                onPress={() =>
                  navigation.navigate('ClubMembers', {clubId: club.id})
                }
              />
            )}
          </Column>
        </View>
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  list: {paddingTop: spacing.sm},
  footer: {padding: spacing.lg, paddingTop: spacing.sm},
});
