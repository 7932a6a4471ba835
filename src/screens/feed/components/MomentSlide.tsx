import {useIsFocused} from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useMarkMomentViewed} from '../../../api/moments';
import type {Moment} from '../../../api/schema';
import {IconButton} from '../../../components/buttons/IconButton';
import {Entrance} from '../../../components/feedback/Entrance';
import {Column, Row} from '../../../components/layout/Stack';
import {MediaImage} from '../../../components/media/MediaImage';
import {MediaVideo} from '../../../components/media/MediaVideo';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {useMomentProgress} from '../hooks/useMomentProgress';
import type {MomentSequence} from '../hooks/useMomentSequence';
import {AuthorLink} from './AuthorLink';
import {LikeButton} from './LikeButton';
import {ModerationNotice} from './ModerationNotice';
import {MomentGestures} from './MomentGestures';
import {MomentProgressBars} from './MomentProgressBars';
import {PostMenu} from './PostMenu';

interface MomentSlideProps {
  moment: Moment;
  sequence: MomentSequence;
  onClose: () => void;
}

export const MomentSlide = ({moment, sequence, onClose}: MomentSlideProps) => {
  const {t} = useTranslation(['feed', 'common']);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const {mutate: markViewed} = useMarkMomentViewed();
  const [isStopped, setIsStopped] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const isPaused = isStopped || isHeld || !isFocused;
  const media = moment.state === 'visible' ? moment.media.at(0) : undefined;
  const progress = useMomentProgress({
    isTimed: media?.kind !== 'video',
    isPaused,
    onEnd: sequence.showNext,
  });

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: dragOffset.get() / 2},
      {scale: interpolate(dragOffset.get(), [0, 400], [1, 0.8], 'clamp')},
    ],
  }));

  useEffect(() => markViewed(moment.id), [markViewed, moment.id]);

  return (
    <Column gap="sm" isFlexible style={{paddingTop: insets.top + spacing.sm}}>
      <Column gap="sm" style={styles.gutter}>
        <MomentProgressBars
          momentIds={sequence.authorMomentIds}
          activeId={moment.id}
          progress={progress}
        />
        <Row style={styles.header}>
          <AuthorLink post={moment} color="onMedia" />
          <IconButton
            icon={isStopped ? Play : Pause}
            label={t(isStopped ? 'moments.resume' : 'moments.pause')}
            color="onMedia"
            size={20}
            onPress={() => setIsStopped(!isStopped)}
          />
          <PostMenu
            post={moment}
            color="onMedia"
            onOpen={() => setIsStopped(true)}
          />
          <IconButton
            icon={X}
            label={t('common:actions.close')}
            color="onMedia"
            onPress={onClose}
          />
        </Row>
        <ModerationNotice content={moment} />
      </Column>
      <Entrance effect="fade" style={styles.stage}>
        <Animated.View style={[StyleSheet.absoluteFill, dragStyle]}>
          {media?.kind === 'video' && (
            <MediaVideo
              media={media}
              resizeMode="contain"
              isPaused={isPaused}
              onProgress={positionMs =>
                progress.set(positionMs / (media.durationMs ?? Infinity))
              }
              onEnd={sequence.showNext}
              style={StyleSheet.absoluteFill}
            />
          )}
          {media && media.kind !== 'video' && (
            <MediaImage
              media={media}
              variant="display"
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
        <MomentGestures
          sequence={sequence}
          dragOffset={dragOffset}
          onHoldChange={setIsHeld}
          onClose={onClose}
        />
      </Entrance>
      <Row gap="lg" style={[styles.gutter, styles.footer]}>
        <ScrollView style={styles.caption}>
          <Text color="onMedia" weight="semibold">
            {moment.text}
          </Text>
        </ScrollView>
        {media && <LikeButton post={moment} color="onMedia" />}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  gutter: {paddingHorizontal: spacing.lg},
  header: {marginRight: -spacing.md},
  stage: {flex: 1, overflow: 'hidden'},
  footer: {paddingBottom: spacing.md, paddingRight: spacing.sm},
  caption: {flex: 1, maxHeight: 126},
});
