import {useNavigation} from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGallery} from '../../../api/galleries';
import type {EventDetail} from '../../../api/schema';
import {Notice} from '../../../components/feedback/Notice';
import {SkeletonBlock} from '../../../components/feedback/Skeleton';
import {Section} from '../../../components/layout/Section';
import {Column, Row} from '../../../components/layout/Stack';
import {GalleryViewer} from './GalleryViewer';
import {PendingPhotos} from './PendingPhotos';
import {PhotoTile} from './PhotoTile';
import {useGalleryUploads} from './useGalleryUploads';

const TILE_COUNT = 4;

export const GalleryPreview = ({event}: {event: EventDetail}) => {
  const {t} = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const {data: photos, isLoading, isPaused, refetch} = useGallery(event.id);
  const {tiles, pickPhotos, overlay} = useGalleryUploads(event.id);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const openGallery = () =>
    navigation.navigate('EventGallery', {eventId: event.id});

  const isUnavailableOffline = !photos && isPaused;
  if (isUnavailableOffline || (photos?.length === 0 && !event.canAddPhotos)) {
    return null;
  }

  const renderContent = () => {
    if (isLoading) {
      return <SkeletonBlock height={84} />;
    }
    if (!photos) {
      const action = {label: t('common:actions.retry'), onPress: refetch};
      return <Notice body={t('common:loadFailed')} action={action} />;
    }
    if (photos.length === 0) {
      return <Notice icon={Images} body={t('gallery.consent')} />;
    }
    const overflowIndex = photos.length > TILE_COUNT ? TILE_COUNT - 1 : null;
    return (
      <Row gap="sm">
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <Column key={index} isFlexible>
            {photos[index] && (
              <PhotoTile
                photo={photos[index]}
                index={index}
                overlayLabel={
                  index === overflowIndex
                    ? t('common:actions.seeAll')
                    : undefined
                }
                onPress={() =>
                  index === overflowIndex
                    ? openGallery()
                    : setViewedIndex(index)
                }
              />
            )}
          </Column>
        ))}
      </Row>
    );
  };

  return (
    <Section
      variant="heading"
      title={t('gallery.title')}
      action={
        event.canAddPhotos
          ? {label: t('gallery.add'), onPress: pickPhotos}
          : undefined
      }>
      <PendingPhotos tiles={tiles} />
      {renderContent()}
      {overlay}
      {photos && viewedIndex !== null && (
        <GalleryViewer
          eventId={event.id}
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Section>
  );
};
