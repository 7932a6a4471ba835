import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

interface ValidatedForm {
  isValid: boolean;
  validateForm: () => Promise<unknown>;
}

/** Formik stores errors as text, so a change of language has to validate again. */
export const useTranslatedErrors = (form: ValidatedForm): void => {
  const {language} = useTranslation().i18n;
  const refreshErrors = useEffectEvent(() => {
    if (!form.isValid) {
      form.validateForm();
    }
  });

  useEffect(() => refreshErrors(), [language]);
};
