import {mixed, object} from 'yup';
import type {
  ClubCreation,
  ClubDetail,
  ClubScope,
  MediaObject,
} from '../../api/schema';
import {i18n} from '../../i18n';
import {createTextSchema} from '../../utils/validation';

export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 2000;

export interface ClubFormValues {
  name: string;
  description: string;
  scope: ClubScope;
  location: {city: string; lat: number; lng: number} | null;
  cover: MediaObject | null;
  requiresApproval: boolean;
}

export const clubFormSchema = object({
  name: createTextSchema({min: 2, max: MAX_NAME_LENGTH}),
  description: createTextSchema({max: MAX_DESCRIPTION_LENGTH}),
  location: mixed()
    .nullable()
    .when('scope', {
      is: 'local',
      then: schema =>
        schema.required(() =>
          i18n.t('errors.club_location_required', {ns: 'clubs'}),
        ),
    }),
});

export const EMPTY_CLUB_FORM: ClubFormValues = {
  name: '',
  description: '',
  scope: 'local',
  location: null,
  cover: null,
  requiresApproval: false,
};

export const toClubFormValues = ({
  city,
  lat,
  lng,
  ...club
}: ClubDetail): ClubFormValues => ({
  name: club.name,
  description: club.description,
  scope: club.scope,
  location: city && lat !== null && lng !== null ? {city, lat, lng} : null,
  cover: club.cover,
  requiresApproval: club.requiresApproval,
});

export const toClubCreation = ({
  location,
  cover,
  ...fields
}: ClubFormValues): ClubCreation => ({
  ...fields,
  ...(fields.scope === 'local' && location),
  coverKey: cover?.key ?? null,
});
