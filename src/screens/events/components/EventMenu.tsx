import {useNavigation} from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings-2';
import {useTranslation} from 'react-i18next';
import {useMe} from '../../../api/me';
import type {EventDetail} from '../../../api/schema';
import {ActionSheet} from '../../../components/sheets/ActionSheet';
import type {BottomSheetProps} from '../../../components/sheets/BottomSheet';

type EventMenuProps = Pick<BottomSheetProps, 'isOpen' | 'onClose'> & {
  event: EventDetail;
};

export const EventMenu = ({event, ...sheet}: EventMenuProps) => {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const isOrganiser = useMe().id === event.organiser.id;
  const eventId = event.id;
  return (
    <ActionSheet
      {...sheet}
      actions={[
        event.canManage && {
          icon: Settings,
          label: t('management.title'),
          onPress: () => navigation.navigate('EventManagement', {eventId}),
        },
        event.state !== 'draft' && {
          icon: Images,
          label: t('gallery.title'),
          onPress: () => navigation.navigate('EventGallery', {eventId}),
        },
        !isOrganiser && {
          icon: Flag,
          label: t('detail.report'),
          isDestructive: true,
          onPress: () =>
            navigation.navigate('Report', {
              targetType: 'event',
              targetId: eventId,
              userId: event.organiser.id,
            }),
        },
      ]}
    />
  );
};
