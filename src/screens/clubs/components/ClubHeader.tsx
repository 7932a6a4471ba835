import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useTranslation} from 'react-i18next';
import type {ClubDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {CoverPanel} from '../../../components/layout/CoverPanel';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {joinDetails} from '../../../utils/format';
import {COVER_HEIGHT} from '../../events/components/CoverFallbackScreen';
import {RemovalNotice} from '../../moderation/components/RemovalNotice';
import {describeClub, describeViewerStatus} from '../presentation';
import {ClubCover} from './ClubCover';

export const ClubHeader = ({club}: {club: ClubDetail}) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  return (
    <>
      <ClubCover club={club} height={COVER_HEIGHT} />
      <CoverPanel>
        <Column gap="xs">
          <Text variant="overline" color="accent">
            {joinDetails(
              t(club.requiresApproval ? 'access.approval' : 'access.open'),
              describeViewerStatus(club),
            )}
          </Text>
          <Text role="heading" variant="display">
            {club.name}
          </Text>
          <Text color="textMuted">{describeClub(club)}</Text>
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
    </>
  );
};
