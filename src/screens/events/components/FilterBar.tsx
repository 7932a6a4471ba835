import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import {Chip} from '../../../components/buttons/Chip';
import {formatDayRange} from '../../../components/calendar/days';
import {ChipBar} from '../../../components/layout/ChipGroup';
import {useSheet} from '../../../components/sheets/useSheet';
import {formatDistance, joinDetails} from '../../../utils/format';
import type {FilterProps} from '../filters';
import {AreaSheet, DateSheet, TypeSheet} from './FilterSheets';

export const FilterBar = ({
  hasDateFilter = false,
  ...filterProps
}: FilterProps & {hasDateFilter?: boolean}) => {
  const {t} = useTranslation('events');
  const homeCity = useMe().city;
  const [areaSheet, openAreaSheet] = useSheet();
  const [dateSheet, openDateSheet] = useSheet();
  const [typeSheet, openTypeSheet] = useSheet();
  const {origin, radiusKm, dates, types, hasFriendsGoing} =
    filterProps.selection;

  const getDatesLabel = () => {
    if (dates === null) {
      return t('filters.anyDate');
    }
    return typeof dates === 'string'
      ? t(`periods.${dates}`)
      : formatDayRange(dates);
  };

  return (
    <>
      <ChipBar>
        <Chip
          icon={MapPin}
          label={
            radiusKm === null
              ? t('filters.anywhere')
              : joinDetails(origin?.city ?? homeCity, formatDistance(radiusKm))
          }
          isSelected={radiusKm !== null}
          onPress={openAreaSheet}
        />
        {hasDateFilter && (
          <Chip
            kind="menu"
            label={getDatesLabel()}
            isSelected={dates !== null}
            onPress={openDateSheet}
          />
        )}
        <Chip
          kind="menu"
          label={
            joinDetails(...types.map(type => t(`types.${type}`))) ||
            t('filters.allTypes')
          }
          isSelected={types.length > 0}
          onPress={openTypeSheet}
        />
        <Chip
          kind="toggle"
          icon={Users}
          label={t('filters.friendsGoing')}
          isSelected={hasFriendsGoing}
          onPress={() =>
            filterProps.onChange({hasFriendsGoing: !hasFriendsGoing})
          }
        />
      </ChipBar>
      <AreaSheet {...areaSheet} {...filterProps} />
      <DateSheet {...dateSheet} {...filterProps} />
      <TypeSheet {...typeSheet} {...filterProps} />
    </>
  );
};
