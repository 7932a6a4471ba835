import {countGraphemes} from 'unicode-segmenter/grapheme';
import {string} from 'yup';
import {i18n} from '../i18n';

/** Counts as the server does: graphemes, without surrounding white space. */
export const countCharacters = (text: string): number =>
  countGraphemes(text.trim());

/** Messages are functions, so that they follow a change of language. */
export const getRequiredMessage = (): string => i18n.t('validation.required');

export const createTextSchema = ({min = 0, max}: {min?: number; max: number}) =>
  string()
    .test(
      'minLength',
      () =>
        min > 1 ? i18n.t('validation.tooShort', {min}) : getRequiredMessage(),
      (text = '') => countCharacters(text) >= min,
    )
    .test(
      'maxLength',
      () => i18n.t('validation.tooLong', {max}),
      (text = '') => countCharacters(text) <= max,
    );

const getEmailMessage = (): string => i18n.t('validation.email');

// Looser than yup's email(), which refuses international addresses.
export const emailSchema = string()
  .trim()
  .required(getEmailMessage)
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {message: getEmailMessage});
