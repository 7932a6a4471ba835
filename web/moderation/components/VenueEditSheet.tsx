import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import type {ModeratedVenue} from '../../../src/api/schema';
import {FormSheet} from '../../../src/components/sheets/FormSheet';
import {VenueFields} from '../../../src/screens/discover/components/VenueFields';
import {
  toVenueInput,
  venueSchema,
  type VenueFormValues,
} from '../../../src/screens/discover/venueForm';
import {useEditVenue} from '../api';

interface VenueEditSheetProps {
  venue: ModeratedVenue;
  isOpen: boolean;
  onClose: () => void;
}

const toFormValues = (venue: ModeratedVenue): VenueFormValues => ({
  kind: venue.kind,
  name: venue.name,
  place: {city: venue.city, lat: venue.lat, lng: venue.lng},
  address: venue.address,
  description: venue.description,
  openingHours: venue.openingHours,
  website: venue.websiteUrl ?? '',
});

export const VenueEditSheet = ({
  venue,
  isOpen,
  onClose,
}: VenueEditSheetProps) => {
  const {t} = useTranslation(['console', 'common']);
  const edit = useEditVenue(venue.id);
  const form = useFormik({
    initialValues: toFormValues(venue),
    enableReinitialize: true,
    validationSchema: venueSchema,
    onSubmit: async values => {
      if (values.place) {
        edit.mutate(toVenueInput(values, values.place), {onSuccess: onClose});
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('venues.edit')}
      submitLabel={t('common:actions.save')}
      isSubmitting={edit.isPending}
      isOpen={isOpen}
      onClose={onClose}>
      <VenueFields />
    </FormSheet>
  );
};
