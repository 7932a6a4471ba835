import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/inputs/Field';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {FormTextField} from '../../../components/inputs/TextField';
import {CityField} from '../../../components/location/CityField';
import {MAX_DESCRIPTION_LENGTH, type VenueFormValues} from '../venueForm';
import {VENUE_KINDS} from '../venueKinds';

/** The fields of an enclosing Formik form with `VenueFormValues`. */
export const VenueFields = () => {
  const {t} = useTranslation('venues');
  const form = useFormikContext<VenueFormValues>();
  return (
    <>
      <Field label={t('form.kind')}>
        <SegmentedControl
          label={t('form.kind')}
          options={VENUE_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={form.values.kind}
          onChange={kind => form.setFieldValue('kind', kind)}
        />
      </Field>
      <FormTextField
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
      />
      <CityField
        isExact
        label={t('form.location')}
        value={form.values.place}
        error={form.touched.place ? form.errors.place : undefined}
        onChange={place => form.setFieldValue('place', place)}
      />
      <FormTextField name="address" label={t('form.address')} />
      <FormTextField
        name="description"
        label={t('form.description')}
        multiline
        maxCharacters={MAX_DESCRIPTION_LENGTH}
      />
      <FormTextField name="openingHours" label={t('form.openingHours')} />
      <FormTextField
        name="website"
        label={t('form.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
};
