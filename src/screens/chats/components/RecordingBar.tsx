import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/buttons/IconButton';
import {Column, Row} from '../../../components/layout/Stack';
import {Text} from '../../../components/Text';
import {createStyles, radii, sizes, spacing} from '../../../theme';
import {formatDuration} from '../../../utils/format';
import {MAX_RECORDING_MS, type VoiceRecorder} from '../hooks/useVoiceRecorder';
import {Waveform} from './Waveform';

export const RecordingBar = ({recorder}: {recorder: VoiceRecorder}) => {
  const {t} = useTranslation('chats');
  const styles = useStyles();
  const isRecording = recorder.status === 'recording';
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={Trash}
        size={22}
        color="danger"
        label={t('voice.discard')}
        onPress={recorder.discardRecording}
      />
      <Row gap="sm" isFlexible style={styles.pill}>
        {isRecording && <View style={styles.indicator} />}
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
        <Column isFlexible>
          <Waveform
            levels={recorder.levels}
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
        onPress={recorder.sendRecording}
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
  indicator: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  clock: {fontVariant: ['tabular-nums']},
}));
