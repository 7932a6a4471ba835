import {isExists} from 'date-fns';
import {mixed, object} from 'yup';
import type {MediaObject, OwnProfile} from '../../api/schema';
import {getHome, type Place} from '../../components/location/place';
import {i18n} from '../../i18n';
import {createTextSchema, getRequiredMessage} from '../../utils/validation';

export const MAX_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 500;
export const MAX_PHOTO_COUNT = 6;
const MINIMUM_AGE = 18;
const EARLIEST_BIRTH_YEAR = 1900;

/** As typed. */
export interface BirthdayParts {
  year: string;
  month: string;
  day: string;
}

export interface ProfileValues {
  displayName: string;
  pronouns: string;
  birthday: BirthdayParts;
  home: Place | null;
  bio: string;
  photos: MediaObject[];
  kinkIds: string[];
}

const formatBirthday = ({year, month, day}: BirthdayParts): string =>
  `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

// Formik validates an empty string as undefined.
const isRealDate = ({year, month, day}: Partial<BirthdayParts> = {}): boolean =>
  Number(year) >= EARLIEST_BIRTH_YEAR &&
  isExists(Number(year), Number(month) - 1, Number(day));

/** Compares with the UTC date, as the server does. */
const isAdult = (birthday: BirthdayParts): boolean =>
  formatBirthday({
    ...birthday,
    year: String(Number(birthday.year) + MINIMUM_AGE),
  }) <= new Date().toISOString().slice(0, 10);

export const basicsSchema = object({
  displayName: createTextSchema({min: 2, max: MAX_NAME_LENGTH}),
  pronouns: createTextSchema({max: MAX_NAME_LENGTH}),
  birthday: mixed<BirthdayParts>()
    .test(
      'isRealDate',
      () => i18n.t('auth:profile.invalidBirthday'),
      isRealDate,
    )
    .test(
      'isAdult',
      () => i18n.t('auth:errors.under_age'),
      birthday => !birthday || !isRealDate(birthday) || isAdult(birthday),
    ),
  home: mixed().required(getRequiredMessage),
});

export const bioSchema = object({bio: createTextSchema({max: MAX_BIO_LENGTH})});

export const toProfileValues = (profile: OwnProfile): ProfileValues => {
  const [year = '', month = '', day = ''] = profile.birthday?.split('-') ?? [];
  const {displayName, pronouns, bio, photos, kinkIds} = profile;
  return {
    displayName,
    pronouns,
    bio,
    photos,
    kinkIds,
    birthday: {year, month, day},
    home: getHome(profile),
  };
};

/** `values` have passed `basicsSchema`. */
export const toProfileFields = ({
  displayName,
  pronouns,
  bio,
  kinkIds,
  birthday,
  home,
  photos,
}: ProfileValues) => ({
  displayName,
  pronouns,
  bio,
  kinkIds,
  birthday: formatBirthday(birthday),
  city: home!.city,
  homeLat: home!.lat,
  homeLng: home!.lng,
  photoKeys: photos.map(photo => photo.key),
});
