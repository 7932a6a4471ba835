import ImagePlus from 'lucide-react-native/icons/image-plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useEvent} from '../../api/events';
import {useGallery} from '../../api/galleries';
import {Button} from '../../components/buttons/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Notice} from '../../components/feedback/Notice';
import {Skeleton, SkeletonBlock} from '../../components/feedback/Skeleton';
import {PagedList} from '../../components/layout/PagedList';
import {Screen} from '../../components/layout/Screen';
import {Column, Row} from '../../components/layout/Stack';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {GalleryViewer} from './gallery/GalleryViewer';
import {PendingPhotos} from './gallery/PendingPhotos';
import {PhotoTile} from './gallery/PhotoTile';
import {useGalleryUploads} from './gallery/useGalleryUploads';

const COLUMN_COUNT = 3;
const TILE_MARGIN = 3;

const GridSkeleton = () => (
  <Skeleton>
    {[0, 1, 2].map(rowIndex => (
      <Row key={rowIndex} gap="lg">
        {[0, 1, 2].map(columnIndex => (
          <Column key={columnIndex} isFlexible>
            <SkeletonBlock height={100} />
          </Column>
        ))}
      </Row>
    ))}
  </Skeleton>
);

const EventGalleryScreen = ({route}: ScreenProps<'EventGallery'>) => {
  const {t} = useTranslation('events');
  const {eventId} = route.params;
  const event = useEvent(eventId).data;
  const query = useGallery(eventId);
  const {tiles, pickPhotos, overlay} = useGalleryUploads(eventId);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  const footer = event?.canAddPhotos && (
    <Button icon={ImagePlus} label={t('gallery.add')} onPress={pickPhotos} />
  );

  return (
    <Screen layout="fixed" title={t('gallery.title')} footer={footer}>
      <PagedList
        query={query}
        numColumns={COLUMN_COUNT}
        keyExtractor={photo => photo.id}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {event && (
              <Text role="heading" variant="title">
                {event.title}
              </Text>
            )}
            {event?.canAddPhotos && (
              <Notice icon={ShieldCheck} body={t('gallery.consent')} />
            )}
            <PendingPhotos tiles={tiles} />
          </Column>
        }
        skeleton={<GridSkeleton />}
        emptyState={
          <EmptyState
            illustration="events"
            title={t('gallery.emptyTitle')}
            body={t('gallery.emptyBody')}
          />
        }
        renderItem={({item, index}) => (
          <View style={styles.cell}>
            <PhotoTile
              photo={item}
              index={index}
              isUploaderShown
              onPress={() => setViewedIndex(index)}
            />
          </View>
        )}
      />
      {overlay}
      {query.data && viewedIndex !== null && (
        <GalleryViewer
          eventId={eventId}
          photos={query.data}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: {padding: spacing.lg - TILE_MARGIN, paddingTop: 0},
  header: {padding: TILE_MARGIN, paddingBottom: spacing.sm},
  cell: {padding: TILE_MARGIN},
});

export default EventGalleryScreen;
