import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/inputs/Field';
import {SegmentedControl} from '../../../components/inputs/SegmentedControl';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {FormTextField} from '../../../components/inputs/TextField';
import {CityField} from '../../../components/location/CityField';
import {ImageField} from '../../../components/media/ImageField';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type ClubFormValues,
} from '../clubForm';

const SCOPES = ['local', 'international'] as const;

interface ClubFieldsProps {
  onUploadingChange: (isUploading: boolean) => void;
}

export const ClubFields = ({onUploadingChange}: ClubFieldsProps) => {
  const {t} = useTranslation('clubs');
  const {values, errors, submitCount, setFieldValue} =
    useFormikContext<ClubFormValues>();
  return (
    <>
      <ImageField
        label={t('form.cover')}
        isLabelHidden
        value={values.cover}
        onChange={cover => setFieldValue('cover', cover)}
        onBusyChange={onUploadingChange}
      />
      <FormTextField
        name="name"
        label={t('form.name')}
        maxCharacters={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <Field label={t('form.scope')}>
        <SegmentedControl
          label={t('form.scope')}
          options={SCOPES.map(value => ({value, label: t(`scopes.${value}`)}))}
          value={values.scope}
          onChange={scope => setFieldValue('scope', scope)}
        />
      </Field>
      {values.scope === 'local' && (
        <CityField
          label={t('form.city')}
          value={values.location}
          error={submitCount > 0 ? errors.location : undefined}
          onChange={location => setFieldValue('location', location)}
        />
      )}
      <FormTextField
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxCharacters={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <SwitchRow
        title={t('form.approval')}
        subtitle={t('form.approvalHint')}
        isOn={values.requiresApproval}
        onChange={isOn => setFieldValue('requiresApproval', isOn)}
      />
    </>
  );
};
