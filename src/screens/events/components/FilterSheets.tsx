import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import type {EventType} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {Chip} from '../../../components/buttons/Chip';
import {
  getMonth,
  getToday,
  selectRangeDay,
} from '../../../components/calendar/days';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {Field} from '../../../components/inputs/Field';
import {ChipGroup} from '../../../components/layout/ChipGroup';
import {CityField} from '../../../components/location/CityField';
import {getHome} from '../../../components/location/place';
import {
  BottomSheet,
  type BottomSheetProps,
} from '../../../components/sheets/BottomSheet';
import {formatDistance} from '../../../utils/format';
import {DEFAULT_SELECTION, type FilterProps} from '../filters';
import {getPeriodRange, PERIODS} from '../periods';
import {EVENT_TYPE_ICONS, EVENT_TYPES} from './EventCover';

const RADII_KM = [10, 25, 50, 100, 250, null];

type FilterSheetProps = FilterProps &
  Pick<BottomSheetProps, 'isOpen' | 'onClose'>;

/** Choices apply at once, so the footer only closes the sheet. */
const FilterSheet = ({
  onReset,
  ...sheetProps
}: BottomSheetProps & {onReset: () => void}) => {
  const {t} = useTranslation('events');
  return (
    <BottomSheet
      {...sheetProps}
      action={{label: t('filters.reset'), onPress: onReset}}
      footer={<Button label={t('filters.show')} onPress={sheetProps.onClose} />}
    />
  );
};

export const AreaSheet = ({
  selection,
  onChange,
  ...sheet
}: FilterSheetProps) => {
  const {t} = useTranslation('events');
  const home = getHome(useMe());
  return (
    <FilterSheet
      {...sheet}
      title={t('filters.where')}
      onReset={() =>
        onChange({origin: null, radiusKm: DEFAULT_SELECTION.radiusKm})
      }>
      <CityField
        label={t('filters.city')}
        value={selection.origin ?? home}
        onChange={origin =>
          onChange({
            origin,
            radiusKm: selection.radiusKm ?? DEFAULT_SELECTION.radiusKm,
          })
        }
      />
      <Field label={t('filters.distance')}>
        <ChipGroup>
          {RADII_KM.map(radiusKm => (
            <Chip
              key={String(radiusKm)}
              kind="toggle"
              label={
                radiusKm ? formatDistance(radiusKm) : t('filters.anywhere')
              }
              isSelected={radiusKm === selection.radiusKm}
              onPress={() => onChange({radiusKm})}
            />
          ))}
        </ChipGroup>
      </Field>
    </FilterSheet>
  );
};

export const DateSheet = ({
  selection,
  onChange,
  ...sheet
}: FilterSheetProps) => {
  const {t} = useTranslation('events');
  const today = getToday();
  const [month, setMonth] = useState(getMonth(today));
  const {dates} = selection;
  const isPeriod = typeof dates === 'string';
  const range = isPeriod ? getPeriodRange(dates, today) : dates;

  const selectDay = (day: string) =>
    onChange({dates: selectRangeDay(isPeriod ? null : dates, day)});

  return (
    <FilterSheet
      {...sheet}
      title={t('filters.when')}
      onReset={() => onChange({dates: null})}>
      <ChipGroup>
        {PERIODS.map(period => (
          <Chip
            key={period}
            kind="toggle"
            label={t(`periods.${period}`)}
            isSelected={period === dates}
            onPress={() => onChange({dates: period === dates ? null : period})}
          />
        ))}
      </ChipGroup>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        minDay={today}
        selectedDays={range ? [range.fromDate, range.toDate] : []}
        ranges={range ? [range] : []}
        onSelectDay={selectDay}
      />
    </FilterSheet>
  );
};

export const TypeSheet = ({
  selection,
  onChange,
  ...sheet
}: FilterSheetProps) => {
  const {t} = useTranslation('events');
  const {types} = selection;
  const toggleType = (type: EventType) =>
    onChange({
      types: types.includes(type)
        ? types.filter(other => other !== type)
        : [...types, type],
    });
  return (
    <FilterSheet
      {...sheet}
      title={t('filters.type')}
      onReset={() => onChange({types: []})}>
      <ChipGroup>
        {EVENT_TYPES.map(type => (
          <Chip
            key={type}
            kind="toggle"
            icon={EVENT_TYPE_ICONS[type]}
            label={t(`types.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => toggleType(type)}
          />
        ))}
      </ChipGroup>
    </FilterSheet>
  );
};
