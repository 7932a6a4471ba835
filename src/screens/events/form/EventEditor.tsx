import {StackActions, useNavigation} from '@react-navigation/native';
import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSaveEvent} from '../../../api/eventManagement';
import type {EventDetail, EventInput} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {confirmAction} from '../../../components/feedback/confirm';
import {showToast} from '../../../components/feedback/toast';
import {Screen} from '../../../components/layout/Screen';
import {Row} from '../../../components/layout/Stack';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useGoBack} from '../../../hooks/useGoBack';
import {usePlatform} from '../../../services/context';
import {EventFields} from './EventFields';
import {eventFormSchema} from './formSchema';
import {
  buildEventInput,
  wouldNotifyGuests,
  type EventFormValues,
} from './formValues';

interface EventEditorProps {
  /** Undefined for a new event. */
  event?: EventDetail;
  initialValues: EventFormValues;
}

export const EventEditor = ({event, initialValues}: EventEditorProps) => {
  const {t} = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const {device} = usePlatform();
  const goBack = useGoBack();
  const saving = useSaveEvent(event?.id);
  const [isCoverUploading, setIsCoverUploading] = useState(false);
  // Submitting only validates, because each button saves a different state.
  const formik = useFormik<EventFormValues>({
    initialValues,
    validationSchema: eventFormSchema,
    onSubmit: async values => values,
  });
  const allowLeaving = useDiscardGuard(formik.dirty);
  const isDraft = !event || event.state === 'draft';

  const closeEditor = (savedEvent: EventDetail) => {
    const isPublished = savedEvent.state === 'published';
    const draftMessage = isPublished ? 'form.published' : 'form.draftSaved';
    showToast(t(isDraft ? draftMessage : 'form.saved'));
    device.triggerHaptic?.('success');
    allowLeaving();
    if (event) {
      goBack();
    } else {
      navigation.dispatch(
        StackActions.replace('Event', {eventId: savedEvent.id}),
      );
    }
  };

  const confirmNotification = () =>
    confirmAction({
      title: t('form.notifyTitle'),
      body: t('form.notifyBody'),
      confirmLabel: t('form.notifyConfirm'),
      isDestructive: false,
    });

  const saveEvent = async (state: EventInput['state']) => {
    const validValues: EventFormValues | undefined = await formik.submitForm();
    if (!validValues) {
      showToast(t('form.invalid'), 'error');
      device.triggerHaptic?.('error');
      return;
    }
    const input = buildEventInput(validValues, state, event);
    const needsConfirmation = event && wouldNotifyGuests(event, input);
    if (!needsConfirmation || (await confirmNotification())) {
      saving.mutate(input, {onSuccess: closeEditor});
    }
  };

  const getButtonProps = (state: EventInput['state']) => ({
    isLoading: saving.isPending && saving.variables.state === state,
    isDisabled: isCoverUploading || saving.isPending,
    onPress: () => saveEvent(state),
    style: styles.button,
  });

  const footer = (
    <Row gap="sm" style={styles.buttons}>
      {isDraft && (
        <Button
          variant="secondary"
          label={t('form.saveDraft')}
          {...getButtonProps('draft')}
        />
      )}
      <Button
        label={t(isDraft ? 'form.publish' : 'common:actions.save')}
        {...getButtonProps('published')}
      />
    </Row>
  );

  return (
    <Screen
      variant="modal"
      title={t(event ? 'form.editTitle' : 'form.createTitle')}
      footer={footer}>
      <FormikProvider value={formik}>
        <EventFields
          storedClub={event?.club}
          onCoverBusyChange={setIsCoverUploading}
        />
      </FormikProvider>
    </Screen>
  );
};

const styles = StyleSheet.create({
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1, minWidth: '40%'},
});
