import {useField} from 'formik';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/inputs/TextField';
import {CityField} from '../../../components/location/CityField';
import type {Place} from '../../../components/location/place';
import {MAX_BIO_LENGTH, MAX_NAME_LENGTH} from '../profileForm';
import {BirthdayField} from './BirthdayField';

export const BasicFields = () => {
  const {t} = useTranslation('auth');
  const [{value: home}, {touched, error}, {setValue: setHome}] =
    useField<Place | null>('home');
  return (
    <>
      <FormTextField
        name="displayName"
        label={t('profile.name')}
        maxCharacters={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormTextField
        name="pronouns"
        label={t('profile.pronouns')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <BirthdayField />
      <CityField
        label={t('profile.city')}
        hint={t('profile.cityHint')}
        value={home}
        error={touched ? error : undefined}
        onChange={place => setHome(place)}
      />
    </>
  );
};

export const BioField = () => {
  const {t} = useTranslation('auth');
  return (
    <FormTextField
      name="bio"
      label={t('profile.bio')}
      placeholder={t('profile.bioPlaceholder')}
      maxCharacters={MAX_BIO_LENGTH}
      multiline
    />
  );
};
