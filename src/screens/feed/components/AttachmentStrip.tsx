import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Animated, {LinearTransition} from 'react-native-reanimated';
import {IconButton} from '../../../components/buttons/IconButton';
import {Row} from '../../../components/layout/Stack';
import {UploadTile} from '../../../components/media/UploadTile';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import type {Composer} from '../hooks/useComposer';

const REORDER_TRANSITION = LinearTransition.duration(200);

export const AttachmentStrip = ({composer}: {composer: Composer}) => {
  const {t} = useTranslation('feed');
  const {attachments} = composer.draft;

  const moveAttachment = (fromIndex: number, toIndex: number) => {
    const reordered = [...attachments];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    composer.updateDraft({attachments: reordered});
  };

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {attachments.map((media, index) => (
        <Animated.View key={media.id} layout={REORDER_TRANSITION}>
          <UploadTile
            media={media}
            upload={composer.uploads[media.id]}
            onRemove={() => composer.removeAttachment(media.id)}
            onRetry={() => composer.retryUpload(media)}
            style={styles.tile}
          />
          {attachments.length > 1 && (
            <Row style={styles.arrows}>
              <IconButton
                icon={ChevronLeft}
                label={t('composer.moveEarlier', {number: index + 1})}
                size={20}
                isDisabled={index === 0 || composer.isPublishing}
                onPress={() => moveAttachment(index, index - 1)}
              />
              <Text
                aria-hidden
                variant="caption"
                weight="bold"
                color="textMuted">
                {index + 1}
              </Text>
              <IconButton
                icon={ChevronRight}
                label={t('composer.moveLater', {number: index + 1})}
                size={20}
                isDisabled={
                  index === attachments.length - 1 || composer.isPublishing
                }
                onPress={() => moveAttachment(index, index + 1)}
              />
            </Row>
          )}
        </Animated.View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -spacing.lg},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  tile: {width: 132, height: 165},
  arrows: {justifyContent: 'center'},
});
