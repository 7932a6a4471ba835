import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {MediaObject} from '../../api/schema';
import {getAspectRatio} from '../../utils/media';
import {Touchable} from '../buttons/Touchable';
import {MediaImage} from './MediaImage';
import {MediaVideo} from './MediaVideo';
import {PlayBadge} from './PlayBadge';

interface VideoPlayerProps {
  media: MediaObject;
  style?: StyleProp<ViewStyle>;
}

/** A poster that plays in place when pressed, until its screen is left. */
export const VideoPlayer = ({media, style}: VideoPlayerProps) => {
  const {t} = useTranslation('media');
  // Undefined outside a navigator, where useNavigation would throw.
  const navigation = useContext(NavigationContext);
  const [playingKey, setPlayingKey] = useState<string>();

  useEffect(
    () => navigation?.addListener('blur', () => setPlayingKey(undefined)),
    [navigation],
  );

  return (
    <View style={[styles.frame, {aspectRatio: getAspectRatio(media)}, style]}>
      {playingKey === media.key ? (
        <MediaVideo media={media} hasControls style={styles.content} />
      ) : (
        <Touchable
          aria-label={t('video.play')}
          onPress={() => setPlayingKey(media.key)}
          style={styles.content}>
          <MediaImage media={media} style={styles.content} />
          <PlayBadge durationMs={media.durationMs} />
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  content: {flex: 1},
});
