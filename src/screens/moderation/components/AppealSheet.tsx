import {useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useCreateAppeal} from '../../../api/standing';
import {FormTextField} from '../../../components/inputs/TextField';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {MAX_NOTE_LENGTH} from '../../../const/reports';
import {usePlatform} from '../../../services/context';
import {createTextSchema} from '../../../utils/validation';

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
  const {device} = usePlatform();
  const appeal = useCreateAppeal(noticeId);

  const finishAppeal = () => {
    device.triggerHaptic?.('success');
    onClose();
  };

  const form = useFormik({
    initialValues: {text: ''},
    validationSchema: appealSchema,
    onSubmit: async values => appeal.mutate(values, {onSuccess: finishAppeal}),
  });

  return (
    <FormSheet
      form={form}
      title={t('appeal.title')}
      submitLabel={t('appeal.send')}
      isSubmitting={appeal.isPending}
      isOpen={isOpen}
      onClose={onClose}>
      <FormTextField
        name="text"
        label={t('appeal.text')}
        hint={t('appeal.hint')}
        multiline
        maxCharacters={MAX_NOTE_LENGTH}
      />
    </FormSheet>
  );
};
