import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import type {EventClub} from '../../../api/schema';
import {FormTextField} from '../../../components/inputs/TextField';
import {Section} from '../../../components/layout/Section';
import {Column} from '../../../components/layout/Stack';
import {ImageField} from '../../../components/media/ImageField';
import {MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH} from './formSchema';
import type {EventFormValues} from './formValues';
import {HostFields} from './HostFields';
import {LocationFields} from './LocationFields';
import {TimeFields} from './TimeFields';
import {TypeField} from './TypeField';

interface EventFieldsProps {
  storedClub?: EventClub | null;
  onCoverBusyChange: (isBusy: boolean) => void;
}

export const EventFields = ({
  storedClub,
  onCoverBusyChange,
}: EventFieldsProps) => {
  const {t} = useTranslation('events');
  const {values, setFieldValue} = useFormikContext<EventFormValues>();
  return (
    <Column gap="xl">
      <Column gap="lg">
        <ImageField
          label={t('form.cover')}
          isLabelHidden
          value={values.cover}
          onChange={cover => setFieldValue('cover', cover)}
          onBusyChange={onCoverBusyChange}
        />
        <FormTextField
          name="title"
          label={t('form.title')}
          maxCharacters={MAX_TITLE_LENGTH}
        />
        <TypeField
          value={values.type}
          onChange={type => setFieldValue('type', type)}
        />
      </Column>
      <Section variant="heading" title={t('form.whereAndWhen')}>
        <Column gap="lg">
          <LocationFields />
          <TimeFields />
        </Column>
      </Section>
      <Section variant="heading" title={t('form.details')}>
        <Column gap="lg">
          <FormTextField
            name="description"
            label={t('form.description')}
            placeholder={t('form.descriptionPlaceholder')}
            multiline
            maxCharacters={MAX_DESCRIPTION_LENGTH}
          />
          <FormTextField
            name="dressCode"
            label={t('detail.dressCode')}
            placeholder={t('form.dressCodePlaceholder')}
          />
          <FormTextField
            name="ticketUrl"
            label={t('form.ticketUrl')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            name="capacity"
            label={t('form.capacity')}
            hint={t('form.capacityHint')}
            inputMode="numeric"
          />
          <HostFields storedClub={storedClub} />
        </Column>
      </Section>
    </Column>
  );
};
