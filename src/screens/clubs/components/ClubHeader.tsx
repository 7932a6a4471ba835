import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useClubMembers} from '../../../api/clubs';
import type {ClubDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {CoverPanel} from '../../../components/layout/CoverPanel';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column, Row} from '../../../components/layout/Stack';
import {AvatarStack} from '../../../components/people/Avatar';
import {Text} from '../../../components/Text';
import {useHasLargeText} from '../../../theme/fontScale';
import {joinDetails} from '../../../utils/format';
import {MAX_TITLE_FONT_SCALE} from '../../events/components/CoverScrollView';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';
import {describeClub, describeViewerStatus} from '../presentation';

const PREVIEW_MEMBER_COUNT = 4;

export const ClubHeader = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const {data: members = []} = useClubMembers(club.id);
  const previewUsers = members
    .slice(0, PREVIEW_MEMBER_COUNT)
    .map(({user}) => user);
  return (
    <CoverPanel>
      <Column gap="xs">
        <Text variant="overline" color="accent">
          {joinDetails(
            t(club.requiresApproval ? 'access.approval' : 'access.open'),
            describeViewerStatus(club),
          )}
        </Text>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {club.name}
        </Text>
        <Row gap="sm" style={styles.details}>
          <Column isFlexible>
            <Text color="textMuted">{describeClub(club)}</Text>
          </Column>
          {previewUsers.length > 1 && !hasLargeText && (
            <AvatarStack users={previewUsers} />
          )}
        </Row>
      </Column>
      {club.description ? <Text>{club.description}</Text> : null}
      {club.state === 'removed' && (
        <RemovalNotice reason={club.removalReason} />
      )}
      {club.state === 'archived' && (
        <Notice icon={Archive} body={t('archivedNotice')} />
      )}
      {club.joinRequestCount ? (
        <ListRow
          leading={<IconTile icon={UserPlus} />}
          title={t('requestCount', {count: club.joinRequestCount})}
          onPress={() =>
            navigation.navigate('ClubMembers', {
              clubId: club.id,
              pane: 'requests',
            })
          }
        />
      ) : null}
    </CoverPanel>
  );
};

const styles = StyleSheet.create({
  // Reserves the height of the avatars, which load later.
  details: {minHeight: 32},
});
