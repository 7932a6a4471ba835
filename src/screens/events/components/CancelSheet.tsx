import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCancelEvent} from '../../../api/eventManagement';
import {Button} from '../../../components/buttons/Button';
import {TextField} from '../../../components/inputs/TextField';
import {
  BottomSheet,
  type BottomSheetProps,
} from '../../../components/sheets/BottomSheet';
import {Text} from '../../../components/Text';
import {countCharacters} from '../../../utils/validation';

const MAX_NOTE_LENGTH = 500;

type CancelSheetProps = Pick<BottomSheetProps, 'isOpen' | 'onClose'> & {
  eventId: string;
};

export const CancelSheet = ({eventId, ...sheet}: CancelSheetProps) => {
  const {t} = useTranslation(['events', 'common']);
  const [note, setNote] = useState('');
  const cancellation = useCancelEvent(eventId);
  const isTooLong = countCharacters(note) > MAX_NOTE_LENGTH;

  return (
    <BottomSheet
      {...sheet}
      title={t('cancel.title')}
      footer={
        <>
          <Button
            variant="danger"
            label={t('cancel.confirm')}
            isDisabled={isTooLong}
            isLoading={cancellation.isPending}
            onPress={() =>
              cancellation.mutate(note, {onSuccess: sheet.onClose})
            }
          />
          <Button
            variant="secondary"
            label={t('cancel.keep')}
            onPress={sheet.onClose}
          />
        </>
      }>
      <Text color="textMuted">{t('cancel.body')}</Text>
      <TextField
        label={t('cancel.note')}
        multiline
        maxCharacters={MAX_NOTE_LENGTH}
        error={
          isTooLong
            ? t('common:validation.tooLong', {max: MAX_NOTE_LENGTH})
            : undefined
        }
        value={note}
        onChangeText={setNote}
      />
    </BottomSheet>
  );
};
