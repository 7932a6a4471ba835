import {StackActions, useNavigation} from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import Images from 'lucide-react-native/icons/images';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {useDeleteDraft, useDuplicateEvent} from '../../../api/eventManagement';
import type {EventDetail} from '../../../api/schema';
import {confirmAction} from '../../../components/feedback/confirm';
import {showToast} from '../../../components/feedback/toast';
import {IconTile} from '../../../components/layout/IconTile';
import {ListRow} from '../../../components/layout/ListRow';
import {Column} from '../../../components/layout/Stack';
import type {SheetAction} from '../../../components/sheets/ActionSheet';
import {useSheet} from '../../../components/sheets/useSheet';
import {isEventOpen} from '../eventText';
import {CancelSheet} from './CancelSheet';

export const ManagementActions = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const eventId = event.id;
  const duplication = useDuplicateEvent(eventId);
  const deletion = useDeleteDraft(eventId);
  const [cancelSheet, openCancelSheet] = useSheet();
  const isDraft = event.state === 'draft';

  const duplicateEvent = () => {
    if (!duplication.isPending) {
      duplication.mutate(undefined, {
        onSuccess: draft => {
          showToast(t('management.duplicated'));
          navigation.dispatch(
            StackActions.replace('Event', {eventId: draft.id}),
          );
        },
      });
    }
  };

  const deleteDraft = async () => {
    const isConfirmed = await confirmAction({
      title: t('management.deleteTitle'),
      body: t('management.deleteBody'),
      confirmLabel: t('management.delete'),
    });
    if (isConfirmed) {
      deletion.mutate(undefined, {
        // Closes this screen and the draft's page below it.
        onSuccess: () => navigation.dispatch(StackActions.pop(2)),
      });
    }
  };

  const actions: (SheetAction | false)[] = [
    (isDraft || isEventOpen(event)) && {
      icon: Pencil,
      label: t('form.editTitle'),
      description: t('management.editHint'),
      onPress: () => navigation.navigate('EventForm', {eventId}),
    },
    !isDraft && {
      icon: Users,
      label: t('guests.title'),
      description: t('management.guestsHint'),
      onPress: () => navigation.navigate('EventGuests', {eventId}),
    },
    event.state === 'published' && {
      icon: Megaphone,
      label: t('management.post'),
      description: t('management.postHint'),
      onPress: () => navigation.navigate('Composer', {eventId}),
    },
    !isDraft && {
      icon: Images,
      label: t('gallery.title'),
      description: t('management.galleryHint'),
      onPress: () => navigation.navigate('EventGallery', {eventId}),
    },
    event.state !== 'removed' && {
      icon: Copy,
      label: t('management.duplicate'),
      description: t('management.duplicateHint'),
      onPress: duplicateEvent,
    },
    isEventOpen(event) && {
      icon: CalendarX,
      label: t('cancel.confirm'),
      isDestructive: true,
      onPress: openCancelSheet,
    },
    isDraft && {
      icon: Trash,
      label: t('management.delete'),
      isDestructive: true,
      onPress: deleteDraft,
    },
  ];

  return (
    <Column gap="xs">
      {actions.map(action => {
        const color = action && action.isDestructive ? 'danger' : undefined;
        return (
          action && (
            <ListRow
              key={action.label}
              leading={
                <IconTile
                  icon={action.icon}
                  color={color}
                  background={color && 'fill'}
                />
              }
              title={action.label}
              subtitle={action.description}
              color={color}
              onPress={action.onPress}
            />
          )
        );
      })}
      <CancelSheet {...cancelSheet} eventId={eventId} />
    </Column>
  );
};
