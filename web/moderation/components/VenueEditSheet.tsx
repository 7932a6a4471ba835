import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import type {ModeratedVenue} from '../../../src/api/schema';
import {Button} from '../../../src/components/buttons/Button';
import {BottomSheet} from '../../../src/components/sheets/BottomSheet';
import {VenueFields} from '../../../src/screens/discover/components/VenueFields';
import {
  toVenueInput,
  venueSchema,
  type VenueFormValues,
} from '../../../src/screens/discover/venueForm';
import {confirmDiscard} from '../../../src/components/feedback/confirmDiscard';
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

  const requestClose = async () => {
    if (await confirmDiscard(form.dirty)) {
      onClose();
    }
  };

  return (
    <FormikProvider value={form}>
      <BottomSheet
        isOpen={isOpen}
        onClose={requestClose}
        onClosed={() => form.resetForm()}
        title={t('venues.edit')}
        footer={
          <Button
            label={t('common:actions.save')}
            isLoading={edit.isPending}
            onPress={form.submitForm}
          />
        }>
        <VenueFields />
      </BottomSheet>
    </FormikProvider>
  );
};
