import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePeople} from '../../../api/discover';
import {useMe} from '../../../api/me';
import {Chip} from '../../../components/buttons/Chip';
import {confirmAction} from '../../../components/feedback/confirm';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Notice} from '../../../components/feedback/Notice';
import {useKinkName} from '../../../hooks/useKinkName';
import {useShareLink} from '../../../hooks/useShareLink';
import {DEFAULT_FILTERS, updateFilters} from '../../../store/discoverSlice';
import {useAppDispatch} from '../../../store/hooks';
import {spacing} from '../../../theme';
import {
  countFilters,
  suggestKinkIds,
  toClusterFilters,
  toggleId,
  usePeopleFilters,
} from '../filters';
import {OriginBar, type OriginProps} from './OriginBar';
import {PeopleGrid} from './PeopleGrid';

const KINK_CHIP_COUNT = 8;

const NobodyFound = ({onOpenOrigin}: Pick<OriginProps, 'onOpenOrigin'>) => {
  const {t} = useTranslation('discover');
  const dispatch = useAppDispatch();
  const {filters} = usePeopleFilters();
  const shareLink = useShareLink();
  const {radiusKm} = filters;
  const isFiltered = countFilters(filters) > 0;
  const clearFilters = {
    label: t('empty.clearFilters'),
    onPress: () => dispatch(updateFilters({...DEFAULT_FILTERS, radiusKm})),
  };
  const removeRadius = {
    label: t('empty.searchAnywhere'),
    onPress: () => dispatch(updateFilters({radiusKm: null})),
  };

  // Without a filter or a radius, no other search can find more.
  if (!isFiltered && !radiusKm) {
    return (
      <EmptyState
        illustration="people"
        title={t('empty.title')}
        body={t('empty.inviteBody')}
        action={{label: t('empty.invite'), onPress: () => shareLink('/')}}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t(isFiltered ? 'empty.filteredTitle' : 'empty.title')}
      body={t(isFiltered ? 'empty.filteredBody' : 'empty.body')}
      action={isFiltered ? clearFilters : removeRadius}
      secondaryAction={{label: t('empty.changeOrigin'), onPress: onOpenOrigin}}
    />
  );
};

const KinkChips = () => {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getKinkName = useKinkName();
  const me = useMe();
  const {filters, maxKinkCount} = usePeopleFilters();

  const toggleKink = async (kinkId: string) => {
    const kinkIds = toggleId(filters.kinkIds, kinkId);
    if (kinkIds.length <= maxKinkCount) {
      dispatch(updateFilters({kinkIds}));
      return;
    }
    const isInterested = await confirmAction({
      title: t('filters.withMembership'),
      body: t('filters.kinkLimit', {max: maxKinkCount}),
      confirmLabel: t('filters.seeMembership'),
      isDestructive: false,
    });
    if (isInterested) {
      navigation.navigate('Paywall');
    }
  };

  return suggestKinkIds(filters.kinkIds, me.kinkIds, KINK_CHIP_COUNT).map(
    id => (
      <Chip
        key={id}
        kind="toggle"
        label={getKinkName(id)}
        isSelected={filters.kinkIds.includes(id)}
        onPress={() => toggleKink(id)}
      />
    ),
  );
};

export const PeoplePane = ({origin, onOpenOrigin}: OriginProps) => {
  const {t} = useTranslation('discover');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {filters, hasPausedFilters} = usePeopleFilters();
  const {radiusKm, hasActiveTrip} = filters;
  const {lat, lng} = origin;
  const search = {
    ...toClusterFilters(filters),
    lat,
    lng,
    radiusKm,
    hasActiveTrip,
  };
  const people = usePeople(search, !origin.isPending);

  return (
    <>
      <OriginBar {...{origin, onOpenOrigin, radiusKm}}>
        {hasActiveTrip && (
          <Chip
            isSelected
            icon={Plane}
            label={t('filters.travelling')}
            onPress={() => dispatch(updateFilters({hasActiveTrip: false}))}
          />
        )}
        <KinkChips />
      </OriginBar>
      {hasPausedFilters && (
        <View style={styles.notice}>
          <Notice
            icon={Lock}
            body={t('filters.paused')}
            action={{
              label: t('filters.seeMembership'),
              onPress: () => navigation.navigate('Paywall'),
            }}
          />
        </View>
      )}
      <PeopleGrid
        // A new search starts at the top.
        key={JSON.stringify(search)}
        query={people}
        areTravellers={hasActiveTrip}
        emptyState={<NobodyFound onOpenOrigin={onOpenOrigin} />}
      />
    </>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
