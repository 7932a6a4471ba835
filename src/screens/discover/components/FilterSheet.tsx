import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {Button} from '../../../components/buttons/Button';
import {Chip} from '../../../components/buttons/Chip';
import {Notice} from '../../../components/feedback/Notice';
import {KinkPicker} from '../../../components/kinks/KinkPicker';
import {ChipGroup} from '../../../components/layout/ChipGroup';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {useKinkName} from '../../../hooks/useKinkName';
import {usePlatform} from '../../../services/context';
import {
  DEFAULT_FILTERS,
  updateFilters,
  type PeopleFilters,
} from '../../../store/discoverSlice';
import {useAppDispatch} from '../../../store/hooks';
import {suggestKinkIds, toggleId, usePeopleFilters} from '../filters';
import {FilterGroup, RadiusSlider} from './FilterSliders';
import {LockedFilters, PaidFilters} from './PaidFilters';

const KINK_CHIP_COUNT = 3;

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The map has no radius and shows homes only. */
  isForMap: boolean;
}

export const FilterSheet = ({isForMap, ...sheetProps}: FilterSheetProps) => {
  const {t} = useTranslation(['discover', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getKinkName = useKinkName();
  const {device} = usePlatform();
  const me = useMe();
  const {filters: appliedFilters, maxKinkCount} = usePeopleFilters();
  const [changes, setChanges] = useState<Partial<PeopleFilters>>({});
  const [isPickingKinks, setIsPickingKinks] = useState(false);
  const [isOverKinkLimit, setIsOverKinkLimit] = useState(false);
  const isPaywallNext = useRef(false);
  const filters = {...appliedFilters, ...changes};
  const {kinkIds} = filters;

  const changeFilters = (newChanges: Partial<PeopleFilters>) => {
    const isOverLimit = (newChanges.kinkIds?.length ?? 0) > maxKinkCount;
    setIsOverKinkLimit(isOverLimit);
    if (isOverLimit) {
      device.triggerHaptic?.('error');
    } else {
      setChanges({...changes, ...newChanges});
    }
  };

  const applyFilters = () => {
    dispatch(updateFilters(changes));
    sheetProps.onClose();
  };

  const openPaywall = () => {
    isPaywallNext.current = true;
    applyFilters();
  };

  const finishClosing = () => {
    setChanges({});
    setIsPickingKinks(false);
    setIsOverKinkLimit(false);
    if (isPaywallNext.current) {
      isPaywallNext.current = false;
      navigation.navigate('Paywall');
    }
  };

  const renderFooter = (label: string, onPress: () => void) => (
    <>
      {isOverKinkLimit && (
        <>
          <Notice
            icon={Lock}
            body={t('filters.kinkLimit', {max: maxKinkCount})}
          />
          <Button
            variant="link"
            isCompact
            label={t('filters.seeMembership')}
            onPress={openPaywall}
          />
        </>
      )}
      <Button label={label} onPress={onPress} />
    </>
  );

  if (isPickingKinks) {
    return (
      <BottomSheet
        {...sheetProps}
        isTall
        title={t('filters.kinks')}
        onClosed={finishClosing}
        footer={renderFooter(t('common:actions.done'), () =>
          setIsPickingKinks(false),
        )}>
        <KinkPicker
          selectedIds={kinkIds}
          onChange={ids => changeFilters({kinkIds: ids})}
        />
      </BottomSheet>
    );
  }
  const controlProps = {filters, onChange: changeFilters};
  const kinkCountText = t('filters.kinkCount', {
    selected: kinkIds.length,
    max: maxKinkCount,
  });
  return (
    <BottomSheet
      {...sheetProps}
      title={t('filters.title')}
      action={{
        label: t('filters.reset'),
        onPress: () => changeFilters(DEFAULT_FILTERS),
      }}
      onClosed={finishClosing}
      footer={renderFooter(t('filters.apply'), applyFilters)}>
      {!isForMap && <RadiusSlider {...controlProps} />}
      <FilterGroup
        title={t('filters.kinks')}
        valueText={me.isMember ? undefined : kinkCountText}>
        <ChipGroup>
          {suggestKinkIds(kinkIds, me.kinkIds, KINK_CHIP_COUNT).map(id => (
            <Chip
              key={id}
              kind="toggle"
              label={getKinkName(id)}
              isSelected={kinkIds.includes(id)}
              onPress={() => changeFilters({kinkIds: toggleId(kinkIds, id)})}
            />
          ))}
          <Chip
            label={t('filters.moreKinks')}
            onPress={() => setIsPickingKinks(true)}
          />
        </ChipGroup>
      </FilterGroup>
      {me.isMember ? (
        <PaidFilters {...controlProps} isForMap={isForMap} />
      ) : (
        <LockedFilters onPress={openPaywall} />
      )}
    </BottomSheet>
  );
};
