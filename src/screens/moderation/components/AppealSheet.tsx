import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useCreateAppeal} from '../../../api/standing';
import {Button} from '../../../components/buttons/Button';
import {FormTextField} from '../../../components/inputs/TextField';
import {BottomSheet} from '../../../components/sheets/BottomSheet';
import {MAX_NOTE_LENGTH} from '../../../const/reports';
import {createTextSchema} from '../../../utils/validation';
import {confirmDiscard} from '../../../components/feedback/confirmDiscard';

interface AppealSheetProps {
  noticeId: string;
  isOpen: boolean;
  onClose: () => void;
}

const appealSchema = object({
  text: createTextSchema({min: 1, max: MAX_NOTE_LENGTH}),
});

export const AppealSheet = ({noticeId, isOpen, onClose}: AppealSheetProps) => {
  const {t} = useTranslation('moderation');
  const appeal = useCreateAppeal(noticeId);
  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: appealSchema,
    onSubmit: async values => appeal.mutate(values, {onSuccess: onClose}),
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
        title={t('appeal.title')}
        footer={
          <Button
            label={t('appeal.send')}
            isLoading={appeal.isPending}
            onPress={form.submitForm}
          />
        }>
        <FormTextField
          name="text"
          label={t('appeal.text')}
          hint={t('appeal.hint')}
          multiline
          maxCharacters={MAX_NOTE_LENGTH}
        />
      </BottomSheet>
    </FormikProvider>
  );
};
