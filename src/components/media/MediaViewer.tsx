import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type {MediaObject} from '../../api/schema';
import {spacing} from '../../theme';
import {getAspectRatio} from '../../utils/media';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Stack';
import {MediaImage} from './MediaImage';
import {MediaModal} from './MediaModal';
import {MediaVideo} from './MediaVideo';
import {useViewerGestures} from './useViewerGestures';

interface PagerProps {
  items: MediaObject[];
  index: number;
  currentMedia: MediaObject;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}

/** The cached thumbnail shows until the full size has loaded over it. */
const Picture = ({media}: {media: MediaObject}) => (
  <>
    {media.kind === 'image' && (
      <MediaImage media={media} resizeMode="contain" style={styles.layer} />
    )}
    <MediaImage
      media={media}
      variant="display"
      resizeMode="contain"
      style={styles.layer}
    />
  </>
);

const Pager = ({items, index, currentMedia, ...callbacks}: PagerProps) => {
  const [viewport, setViewport] = useState({width: 0, height: 0});
  const isVideo = currentMedia.kind === 'video';
  const {gesture, pagesStyle, zoomStyle} = useViewerGestures({
    index,
    itemCount: items.length,
    aspectRatio: getAspectRatio(currentMedia),
    viewport,
    // A drag on a video belongs to its seek bar.
    isEnabled: !isVideo,
    ...callbacks,
  });

  const renderPage = (media: MediaObject, pageIndex: number) => (
    <View
      key={media.key}
      style={[styles.page, viewport, {left: pageIndex * viewport.width}]}>
      {pageIndex === index && isVideo ? (
        <MediaVideo media={media} hasControls style={styles.layer} />
      ) : (
        <Animated.View style={[styles.layer, zoomStyle]}>
          <Picture media={media} />
        </Animated.View>
      )}
    </View>
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent: {layout}}) =>
          setViewport({width: layout.width, height: layout.height})
        }
        style={styles.viewport}>
        <Animated.View
          style={[
            styles.pages,
            {width: items.length * viewport.width},
            pagesStyle,
          ]}>
          {items.map(
            (media, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && renderPage(media, pageIndex),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

interface MediaViewerProps {
  items: MediaObject[];
  initialIndex?: number;
  /** Header buttons for the item on screen. Render their sheets here too. */
  renderActions?: (media: MediaObject, index: number) => ReactNode;
  onClose: () => void;
}

/** Full screen while mounted. */
export const MediaViewer = ({
  items,
  initialIndex = 0,
  renderActions,
  onClose,
}: MediaViewerProps) => {
  const {t} = useTranslation('media');
  const [chosenIndex, setChosenIndex] = useState(initialIndex);
  // The last item can be deleted while it is on screen.
  const index = Math.min(chosenIndex, items.length - 1);
  const currentMedia = items.at(index);
  if (!currentMedia) {
    return null;
  }
  const title =
    items.length > 1
      ? t('viewer.position', {number: index + 1, total: items.length})
      : t(currentMedia.kind === 'video' ? 'kinds.video' : 'kinds.image');

  return (
    <MediaModal
      title={title}
      actions={renderActions?.(currentMedia, index)}
      onClose={onClose}>
      <Pager
        items={items}
        index={index}
        currentMedia={currentMedia}
        onIndexChange={setChosenIndex}
        onDismiss={onClose}
      />
      {items.length > 1 && (
        <Row gap="xxl" style={styles.footer}>
          <IconButton
            icon={ChevronLeft}
            label={t('viewer.previous')}
            isDisabled={index === 0}
            onPress={() => setChosenIndex(index - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('viewer.next')}
            isDisabled={index === items.length - 1}
            onPress={() => setChosenIndex(index + 1)}
          />
        </Row>
      )}
    </MediaModal>
  );
};

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  pages: {flex: 1},
  page: {position: 'absolute', overflow: 'hidden'},
  layer: {position: 'absolute', width: '100%', height: '100%'},
  footer: {justifyContent: 'center', padding: spacing.sm},
});
