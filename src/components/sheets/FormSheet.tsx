import {FormikProvider, type FormikProps} from 'formik';
import type {ReactNode} from 'react';
import {Button} from '../buttons/Button';
import {confirmDiscard} from '../feedback/confirmDiscard';
import {BottomSheet} from './BottomSheet';

interface FormSheetProps<Values> {
  form: FormikProps<Values>;
  title: string;
  submitLabel: string;
  isSubmitting: boolean;
  isOpen: boolean;
  onClose: () => void;
  /** The fields of `form`. */
  children: ReactNode;
}

/** Asks before it discards changes, and resets `form` once it has closed. */
export const FormSheet = <Values,>({
  form,
  submitLabel,
  isSubmitting,
  onClose,
  ...sheetProps
}: FormSheetProps<Values>) => {
  const requestClose = async () => {
    if (await confirmDiscard(form.dirty)) {
      onClose();
    }
  };

  return (
    <FormikProvider value={form}>
      <BottomSheet
        {...sheetProps}
        onClose={requestClose}
        onClosed={() => form.resetForm()}
        footer={
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={form.submitForm}
          />
        }
      />
    </FormikProvider>
  );
};
