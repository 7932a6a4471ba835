import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/buttons/IconButton';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../services/context';
import {createStyles, radii, sizes, spacing} from '../../../theme';
import {formatDuration} from '../../../utils/format';
import {MAX_RECORDING_MS, type VoiceRecorder} from '../hooks/useVoiceRecorder';
import {PulsingDot} from './PulsingDot';
import {Waveform} from './Waveform';

/** The width of a waveform bar and its gap. */
const BAR_SPACING = 6;

export const RecordingBar = ({recorder}: {recorder: VoiceRecorder}) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const {device} = usePlatform();
  const [barCount, setBarCount] = useState(1);
  const isRecording = recorder.status === 'recording';

  const discardRecording = () => {
    device.triggerHaptic?.('impact');
    recorder.discardRecording();
  };

  const sendRecording = () => {
    device.triggerHaptic?.('selection');
    recorder.sendRecording();
  };

  return (
    <Row style={styles.bar}>
      <IconButton
        icon={Trash}
        size={22}
        color="danger"
        label={t('voice.discard')}
        onPress={discardRecording}
      />
      <Row gap="sm" isFlexible style={styles.pill}>
        {isRecording && <PulsingDot color="danger" />}
        <Text
          role="timer"
          variant="caption"
          weight="semibold"
          maxFontSizeMultiplier={1.3}
          style={styles.clock}>
          {t('voice.elapsed', {
            elapsed: formatDuration(recorder.elapsedMs),
            limit: formatDuration(MAX_RECORDING_MS),
          })}
        </Text>
        <Column
          isFlexible
          onLayout={({nativeEvent}) =>
            setBarCount(Math.ceil(nativeEvent.layout.width / BAR_SPACING))
          }>
          <Waveform
            levels={recorder.levels.slice(-barCount)}
            barCount={barCount}
            progress={isRecording ? 1 : 0}
            color="textMuted"
            playedColor="brand"
          />
        </Column>
      </Row>
      <IconButton
        variant="primary"
        icon={SendHorizontal}
        label={t('composer.send')}
        onPress={sendRecording}
      />
    </Row>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {marginLeft: -spacing.sm},
  pill: {
    minHeight: sizes.touchTarget,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.fill,
  },
  clock: {fontVariant: ['tabular-nums']},
}));
