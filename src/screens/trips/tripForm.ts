import {mixed, object} from 'yup';
import type {TripCreation} from '../../api/schema';
import type {DayRange} from '../../components/calendar/days';
import {i18n} from '../../i18n';
import {countDays} from './presentation';

const MAX_TRIP_DAY_COUNT = 366;

export interface TripFormValues {
  destination: Pick<TripCreation, 'city' | 'lat' | 'lng'> | null;
  dates: DayRange | null;
}

const t = i18n.getFixedT(null, 'trips');

export const tripFormSchema = object({
  destination: mixed().required(() => t('form.destinationRequired')),
  dates: mixed<DayRange>()
    .required(() => t('form.datesRequired'))
    .test(
      'maxDayCount',
      () => t('errors.invalid_trip_dates'),
      dates => !dates || countDays(dates) <= MAX_TRIP_DAY_COUNT,
    ),
});
