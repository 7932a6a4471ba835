import {FormikProvider, useFormik} from 'formik';
import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../../components/buttons/Button';
import {Notice} from '../../../components/feedback/Notice';
import {FormTextField} from '../../../components/inputs/TextField';
import {Column} from '../../../components/layout/Stack';
import {emailSchema} from '../../../utils/validation';
import type {CodeDelivery} from '../useCodeDelivery';
import {useTranslatedErrors} from '../useTranslatedErrors';

const validationSchema = object({email: emailSchema});

interface EmailFormProps {
  label: string;
  initialEmail?: string;
  delivery: CodeDelivery;
  /** Called when a code is on its way, or the member already has one. */
  onContinue: (email: string) => void;
}

export const EmailForm = ({
  label,
  initialEmail = '',
  delivery,
  onContinue,
}: EmailFormProps) => {
  const {t} = useTranslation(['auth', 'common']);
  const formik = useFormik({
    initialValues: {email: initialEmail},
    validationSchema,
    onSubmit: async ({email}) =>
      delivery.sendCode(email.trim(), () => onContinue(email.trim())),
  });
  useTranslatedErrors(formik);

  const changeEmail = (email: string) => {
    delivery.clearError();
    formik.setFieldValue('email', email);
  };

  return (
    <FormikProvider value={formik}>
      <Column gap="md">
        <FormTextField
          name="email"
          label={label}
          isLabelHidden
          icon={Mail}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={changeEmail}
          onSubmitEditing={formik.submitForm}
        />
        {delivery.errorMessage && (
          <Notice tone="danger" body={delivery.errorMessage} />
        )}
        {delivery.isLimited ? (
          <Button
            label={t('welcome.haveCode')}
            onPress={() => onContinue(formik.values.email.trim())}
          />
        ) : (
          <Button
            label={
              delivery.hasFailed ? t('common:actions.retry') : t('welcome.send')
            }
            isLoading={delivery.isSending}
            onPress={formik.submitForm}
          />
        )}
      </Column>
    </FormikProvider>
  );
};
