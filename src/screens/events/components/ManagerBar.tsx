import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSaveEvent} from '../../../api/eventManagement';
import type {EventDetail} from '../../../api/schema';
import {Button} from '../../../components/buttons/Button';
import {showToast} from '../../../components/feedback/toast';
import {Row} from '../../../components/layout/Stack';
import {usePlatform} from '../../../services/context';
import {isEventOpen} from '../eventText';

export const ManagerBar = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const {device} = usePlatform();
  const saveEvent = useSaveEvent(event.id);
  const isDraft = event.state === 'draft';
  const eventId = event.id;

  const publishDraft = () =>
    saveEvent.mutate(
      {
        ...event,
        venueId: event.venue?.id,
        clubId: event.club?.id,
        coverKey: event.cover?.key,
        state: 'published',
      },
      {
        onSuccess: () => {
          showToast(t('form.published'));
          device.triggerHaptic?.('success');
        },
      },
    );

  return (
    <Row gap="sm" style={styles.buttons}>
      {(isDraft || isEventOpen(event)) && (
        <Button
          variant="secondary"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('EventForm', {eventId})}
          style={styles.button}
        />
      )}
      {isDraft ? (
        <Button
          label={t('form.publish')}
          isLoading={saveEvent.isPending}
          onPress={publishDraft}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('management.title')}
          onPress={() => navigation.navigate('EventManagement', {eventId})}
          style={styles.button}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
});
