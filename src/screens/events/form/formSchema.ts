import {differenceInDays, isPast} from 'date-fns';
import {mixed, object, string, type TestContext} from 'yup';
import {i18n} from '../../../i18n';
import {createTextSchema} from '../../../utils/validation';
import type {EventFormValues} from './formValues';
import {convertToInstant, isComplete} from './localTime';

export const MAX_TITLE_LENGTH = 100;
export const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_LINE_LENGTH = 200;
const MAX_CAPACITY = 100_000;
const MAX_DURATION_DAYS = 31;

type TimeProblem =
  'dateRequired' | 'skippedTime' | 'endBeforeStart' | 'tooLong' | 'inPast';

const findTimeProblem = (
  name: 'start' | 'end',
  values: EventFormValues,
): TimeProblem | null => {
  const timeZone = values.location?.timeZone ?? 'UTC';
  const instant = convertToInstant(values[name], timeZone);
  const startAt = convertToInstant(values.start, timeZone);
  if (!instant) {
    return isComplete(values[name]) ? 'skippedTime' : 'dateRequired';
  }
  if (name === 'start' || !startAt) {
    return null;
  }
  if (instant <= startAt) {
    return 'endBeforeStart';
  }
  if (differenceInDays(instant, startAt) >= MAX_DURATION_DAYS) {
    return 'tooLong';
  }
  return isPast(instant) ? 'inPast' : null;
};

const createTimeSchema = (name: 'start' | 'end') =>
  mixed().test((_value, {parent, createError}: TestContext) => {
    const problem = findTimeProblem(name, parent);
    return (
      !problem || createError({message: i18n.t(`events:validation.${problem}`)})
    );
  });

export const eventFormSchema = object({
  title: createTextSchema({min: 1, max: MAX_TITLE_LENGTH}),
  description: createTextSchema({max: MAX_DESCRIPTION_LENGTH}),
  dressCode: createTextSchema({max: MAX_LINE_LENGTH}),
  address: createTextSchema({max: MAX_LINE_LENGTH}),
  location: mixed().required(() => i18n.t('events:validation.location')),
  start: createTimeSchema('start'),
  end: createTimeSchema('end'),
  ticketUrl: string()
    .trim()
    .matches(/^(https?:\/\/)?[^\s/:]+\.[^\s/]+(\/\S*)?$/i, {
      message: () => i18n.t('events:validation.ticketUrl'),
      excludeEmptyString: true,
    }),
  capacity: string().test(
    'capacity',
    () => i18n.t('events:validation.capacity', {max: MAX_CAPACITY}),
    text => !text || (/^[1-9]\d*$/.test(text) && Number(text) <= MAX_CAPACITY),
  ),
});
