import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useUserClubs} from '../../../api/clubs';
import {ListRow} from '../../../components/layout/ListRow';
import {PagedSection} from '../../../components/layout/PagedSection';
import {Section} from '../../../components/layout/Section';
import {radii} from '../../../theme';
import {describeClub} from '../presentation';
import {ClubCover} from './ClubCover';

const THUMBNAIL_SIZE = 48;

/** The clubs that a member shares with the viewer; nothing if there are none. */
export const UserClubsSection = ({userId}: {userId: string}) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const query = useUserClubs(userId);
  return query.data?.length ? (
    <Section title={t('title')}>
      <PagedSection query={query} emptyState={null}>
        {clubs =>
          clubs.map(club => (
            <ListRow
              key={club.id}
              title={club.name}
              subtitle={describeClub(club)}
              leading={
                <View style={styles.thumbnail}>
                  <ClubCover club={club} variant="thumbnail" />
                </View>
              }
              onPress={() => navigation.navigate('Club', {clubId: club.id})}
            />
          ))
        }
      </PagedSection>
    </Section>
  ) : null;
};

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
});
