import Cake from 'lucide-react-native/icons/cake';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/buttons/Chip';
import {Icon} from '../../../components/Icon';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {ChipGroup} from '../../../components/layout/ChipGroup';
import {ListRow} from '../../../components/layout/ListRow';
import {Text} from '../../../components/Text';
import {AgeSlider, FilterGroup, type FilterControlProps} from './FilterSliders';

const RANKS = [0, 1, 2, 3] as const;
const LOCKED_FILTERS = [
  {name: 'age', icon: Cake},
  {name: 'rank', icon: ShieldCheck},
  {name: 'recentlyActive', icon: Clock},
  {name: 'travelling', icon: Plane},
] as const;

export const LockedFilters = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation('discover');
  return (
    <View>
      <Text role="heading" variant="overline" color="accent">
        {t('filters.withMembership')}
      </Text>
      {LOCKED_FILTERS.map(({name, icon}) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`filters.${name}`)}
          trailing={<Icon icon={Lock} size={16} color="textMuted" />}
          onPress={onPress}
        />
      ))}
    </View>
  );
};

export const PaidFilters = ({
  filters,
  onChange,
  isForMap,
}: FilterControlProps & {isForMap: boolean}) => {
  const {t} = useTranslation('discover');
  return (
    <>
      <AgeSlider filters={filters} onChange={onChange} />
      <FilterGroup title={t('filters.rank')}>
        <ChipGroup>
          {RANKS.map(rank => (
            <Chip
              key={rank}
              kind="toggle"
              label={t(`filters.ranks.${rank}`)}
              isSelected={filters.minVerificationRank === rank}
              onPress={() => onChange({minVerificationRank: rank})}
            />
          ))}
        </ChipGroup>
      </FilterGroup>
      <View>
        <SwitchRow
          icon={Clock}
          title={t('filters.recentlyActive')}
          subtitle={t('filters.recentlyActiveHint')}
          isOn={filters.isRecentlyActive}
          onChange={isRecentlyActive => onChange({isRecentlyActive})}
        />
        {!isForMap && (
          <SwitchRow
            icon={Plane}
            title={t('filters.travelling')}
            subtitle={t('filters.travellingHint')}
            isOn={filters.hasActiveTrip}
            onChange={hasActiveTrip => onChange({hasActiveTrip})}
          />
        )}
      </View>
    </>
  );
};
