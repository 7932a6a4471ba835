import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useClubs, type ClubSearch} from '../../api/clubs';
import {useMe} from '../../api/me';
import {Chip} from '../../components/buttons/Chip';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ChipBar} from '../../components/layout/ChipGroup';
import {IconTile} from '../../components/layout/IconTile';
import {ListRow} from '../../components/layout/ListRow';
import {spacing} from '../../theme';
import {ClubList} from './components/ClubList';

const FILTER_NAMES = ['local', 'international', 'joined'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, ClubSearch> = {
  local: {scope: 'local'},
  international: {scope: 'international'},
  joined: {isJoined: true},
};

interface ClubsPaneProps {
  query?: string;
  /** Where distances are measured from. Defaults to the member's home. */
  origin?: {lat: number; lng: number};
}

export const ClubsPane = ({query = '', origin}: ClubsPaneProps) => {
  const {t} = useTranslation('clubs');
  const navigation = useNavigation();
  const me = useMe();
  const [filterName, setFilterName] = useState<FilterName | null>(null);
  const clubs = useClubs({
    query,
    lat: origin?.lat ?? me.homeLat,
    lng: origin?.lng ?? me.homeLng,
    ...(filterName && FILTERS[filterName]),
  });
  const openForm = () => navigation.navigate('ClubForm');

  return (
    <>
      <ChipBar>
        {FILTER_NAMES.map(name => (
          <Chip
            key={name}
            kind="toggle"
            label={name === 'joined' ? t('ownClubs') : t(`scopes.${name}`)}
            isSelected={name === filterName}
            onPress={() => setFilterName(name === filterName ? null : name)}
          />
        ))}
      </ChipBar>
      <ClubList
        query={clubs}
        header={
          <View style={styles.header}>
            <ListRow
              leading={<IconTile icon={Plus} />}
              title={t('startClub')}
              subtitle={t('startClubHint')}
              onPress={openForm}
            />
          </View>
        }
        emptyState={
          <EmptyState
            illustration="clubs"
            title={t('noResults.title')}
            body={t('noResults.body')}
            action={{icon: Plus, label: t('startClub'), onPress: openForm}}
          />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
