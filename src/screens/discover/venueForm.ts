import {mixed, object, string} from 'yup';
import type {VenueInput, VenueKind} from '../../api/schema';
import type {Place} from '../../components/location/place';
import {i18n} from '../../i18n';
import {createTextSchema, getRequiredMessage} from '../../utils/validation';

export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_WEBSITE_LENGTH = 400;
const WEBSITE_PATTERN = /^(https?:\/\/)?[^\s/:@.]+(\.[^\s/:@.]+)+([/?#]\S*)?$/i;

export const INITIAL_VALUES = {
  kind: 'venue' as VenueKind,
  name: '',
  place: null as Place | null,
  address: '',
  description: '',
  openingHours: '',
  website: '',
};

export type VenueFormValues = typeof INITIAL_VALUES;

const getWebsiteMessage = () => i18n.t('form.invalidWebsite', {ns: 'venues'});

export const venueSchema = object({
  name: createTextSchema({min: 2, max: 80}),
  place: mixed().required(getRequiredMessage),
  address: createTextSchema({max: 200}),
  description: createTextSchema({max: MAX_DESCRIPTION_LENGTH}),
  openingHours: createTextSchema({max: 200}),
  website: string()
    .trim()
    .max(MAX_WEBSITE_LENGTH, getWebsiteMessage)
    .matches(WEBSITE_PATTERN, {
      message: getWebsiteMessage,
      excludeEmptyString: true,
    }),
});

const toWebsiteUrl = (website: string): string | null => {
  if (!website) {
    return null;
  }
  return /^https?:/i.test(website) ? website : `https://${website}`;
};

export const toVenueInput = (
  {kind, name, address, description, openingHours, website}: VenueFormValues,
  {lat, lng}: Place,
): VenueInput => ({
  kind,
  name,
  address,
  description,
  openingHours,
  websiteUrl: toWebsiteUrl(website.trim()),
  lat,
  lng,
});
