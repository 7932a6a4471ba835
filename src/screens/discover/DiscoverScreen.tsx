import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {Entrance} from '../../components/feedback/Entrance';
import {SearchField} from '../../components/inputs/SearchField';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/layout/TopTabs';
import {useSearchOrigin} from '../../components/location/useSearchOrigin';
import {useSheet} from '../../components/sheets/useSheet';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import type {TabScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {ClubsPane} from '../clubs/ClubsPane';
import {FilterSheet} from './components/FilterSheet';
import {MapPane} from './components/MapPane';
import {NameResults} from './components/NameResults';
import {OriginSheet} from './components/OriginSheet';
import {PeoplePane} from './components/PeoplePane';
import {VenuesPane} from './components/VenuesPane';
import {countFilters, usePeopleFilters} from './filters';

const PANES = ['people', 'map', 'clubs', 'venues'] as const;

const DiscoverScreen = ({navigation, route}: TabScreenProps<'Discover'>) => {
  const {t} = useTranslation(['discover', 'common', 'venues']);
  const rootNavigation = useNavigation();
  const pane = PANES.find(name => name === route.params?.pane) ?? 'people';
  const origin = useSearchOrigin();
  const {filters} = usePeopleFilters();
  const [filterSheet, openFilters] = useSheet();
  const [originSheet, openOrigin] = useSheet();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedText = useDebouncedValue(searchText?.trim() ?? '');
  const query = searchText ? debouncedText : '';
  const isSearching = searchText !== null && pane !== 'map';

  const actions = (
    <>
      {pane !== 'map' && (
        <IconButton
          icon={isSearching ? X : Search}
          label={t(isSearching ? 'closeSearch' : 'common:actions.search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      )}
      {(pane === 'map' || (pane === 'people' && !isSearching)) && (
        <IconButton
          icon={SlidersHorizontal}
          label={t('filters.title')}
          badgeCount={countFilters(filters)}
          onPress={openFilters}
        />
      )}
      {pane === 'venues' && (
        <IconButton
          icon={Plus}
          label={t('venues:form.title')}
          onPress={() => rootNavigation.navigate('VenueForm')}
        />
      )}
    </>
  );

  return (
    <Screen
      variant="tab"
      layout="fixed"
      title={t('common:tabs.discover')}
      actions={actions}>
      <TopTabs
        options={PANES.map(value => ({value, label: t(`panes.${value}`)}))}
        value={pane}
        onChange={newPane => navigation.setParams({pane: newPane})}
      />
      {isSearching && (
        <Entrance effect="fade" style={styles.search}>
          <SearchField
            autoFocus
            label={t(pane === 'venues' ? 'venues:search' : 'searchByName')}
            value={searchText}
            onChange={setSearchText}
          />
        </Entrance>
      )}
      {pane === 'people' &&
        (query ? (
          <NameResults query={query} origin={origin} />
        ) : (
          <PeoplePane origin={origin} onOpenOrigin={openOrigin} />
        ))}
      {pane === 'map' && <MapPane origin={origin} onOpenOrigin={openOrigin} />}
      {pane === 'clubs' && (
        <ClubsPane query={query} origin={{lat: origin.lat, lng: origin.lng}} />
      )}
      {pane === 'venues' && (
        <VenuesPane query={query} origin={origin} onOpenOrigin={openOrigin} />
      )}
      <FilterSheet {...filterSheet} isForMap={pane === 'map'} />
      <OriginSheet {...originSheet} origin={origin} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
});

export default DiscoverScreen;
