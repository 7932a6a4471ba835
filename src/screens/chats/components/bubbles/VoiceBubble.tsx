import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {resolveApiUrl} from '../../../../api/client';
import {refreshExpiredPath} from '../../../../api/signedPaths';
import {Touchable} from '../../../../components/buttons/Touchable';
import {showToast} from '../../../../components/feedback/toast';
import {Icon} from '../../../../components/Icon';
import {Column, Row} from '../../../../components/layout/Stack';
import {Text} from '../../../../components/Text';
import {usePlatform} from '../../../../services/context';
import {sizes, spacing} from '../../../../theme';
import {formatDuration} from '../../../../utils/format';
import {useVoicePlayback} from '../../hooks/useVoicePlayback';
import {isQueued} from '../../threadRows';
import {Waveform} from '../Waveform';
import {Bubble, type BubbleProps} from './Bubble';
import {MessageMeta} from './MessageMeta';
import {Scrubber} from './Scrubber';

export const VoiceBubble = (props: BubbleProps) => {
  const {t} = useTranslation('chats');
  const {files} = usePlatform().media;
  const {message, deliveryStatus, onOpenMenu} = props;
  const localMedia = isQueued(message) ? message.localMedia : null;
  const media = isQueued(message) ? null : message.media;
  const durationMs = (media ?? localMedia)?.durationMs || 1;
  const path = media?.url ?? '';
  const color = deliveryStatus ? 'onAccent' : 'text';

  const {isPlaying, positionMs, togglePlayback, seekTo} = useVoicePlayback(
    async () =>
      localMedia ? files.getUri(localMedia.id) : resolveApiUrl(path),
    () => {
      showToast(t('voice.playbackFailed'), 'error');
      refreshExpiredPath(path);
    },
  );

  return (
    <Bubble {...props} hasControls style={styles.bubble}>
      <Touchable
        aria-label={t(isPlaying ? 'voice.pause' : 'voice.play')}
        haptic="selection"
        onPress={togglePlayback}
        onLongPress={onOpenMenu}
        style={styles.playButton}>
        <Icon icon={isPlaying ? Pause : Play} color={color} fill={color} />
      </Touchable>
      <Column isFlexible>
        <Scrubber
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={seekTo}>
          <Waveform
            levels={media?.waveform ?? []}
            progress={positionMs / durationMs}
            color={deliveryStatus ? 'onAccent' : 'textMuted'}
            playedColor={deliveryStatus ? 'onAccent' : 'brand'}
          />
        </Scrubber>
        <Row style={styles.details}>
          <Text
            variant="small"
            weight="medium"
            color={deliveryStatus ? 'onAccent' : 'textMuted'}>
            {formatDuration(positionMs || durationMs)}
          </Text>
          <MessageMeta {...props} />
        </Row>
      </Column>
    </Bubble>
  );
};

const styles = StyleSheet.create({
  bubble: {width: 236, gap: 0, paddingLeft: spacing.xs, paddingVertical: 6},
  details: {flexWrap: 'wrap'},
  playButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
