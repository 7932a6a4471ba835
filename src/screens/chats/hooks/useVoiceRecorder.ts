import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/toast';
import {usePlatform} from '../../../services/context';
import type {LocalMedia} from '../../../services/media';
import type {VoiceRecording} from '../../../services/voice';
import {useIsOnScreen} from './useIsOnScreen';
import {pauseVoiceNotes} from './useVoicePlayback';

export const MAX_RECORDING_MS = 120_000;
const CLOCK_INTERVAL_MS = 200;
/** Enough for the widest recording bar. */
const LEVEL_COUNT = 80;
const SILENCE: number[] = Array(LEVEL_COUNT).fill(0);

interface Take {
  recording: VoiceRecording;
  startTime: number;
  /** Set once the microphone is off. */
  result?: Promise<LocalMedia>;
}

/** `stopped` holds a finished recording until it is sent or discarded. */
type RecorderStatus = 'idle' | 'starting' | 'recording' | 'stopped' | 'denied';

export const useVoiceRecorder = (onRecorded: (audio: LocalMedia) => void) => {
  const {t} = useTranslation('chats');
  const {voice, media} = usePlatform();
  const isOnScreen = useIsOnScreen();
  const [status, setStatus] = useState<RecorderStatus>('idle');
  const [levels, setLevels] = useState(SILENCE);
  const [elapsedMs, setElapsedMs] = useState(0);
  const take = useRef<Take | null>(null);
  const isMounted = useRef(true);

  const showFailure = () => showToast(t('voice.recordingFailed'), 'error');

  const stopMicrophone = (current: Take): Promise<LocalMedia> => {
    const durationMs = Date.now() - current.startTime;
    return (current.result ??= current.recording
      .finishRecording()
      .then(audio => media.files.importFile({...audio, durationMs})));
  };

  const discardRecording = () => {
    const current = take.current;
    take.current = null;
    setStatus('idle');
    // A recording that fails to stop has nothing left to discard.
    Promise.allSettled([
      current?.result?.then(({id}) => media.files.deleteFile(id)) ??
        current?.recording.cancelRecording(),
    ]);
  };

  const sendRecording = () => {
    if (take.current) {
      stopMicrophone(take.current).then(onRecorded, showFailure);
    }
    take.current = null;
    setStatus('idle');
  };

  const startRecording = async () => {
    pauseVoiceNotes();
    setStatus('starting');
    setLevels(SILENCE);
    setElapsedMs(0);
    try {
      const recording = await voice.startRecording(level =>
        setLevels(previous => [...previous.slice(1), level]),
      );
      take.current = recording && {recording, startTime: Date.now()};
      setStatus(recording ? 'recording' : 'denied');
    } catch {
      setStatus('idle');
      showFailure();
    }
    if (!isMounted.current) {
      discardRecording();
    }
  };

  const holdRecording = useEffectEvent(() => {
    if (take.current) {
      setStatus('stopped');
      stopMicrophone(take.current).catch(showFailure);
    }
  });
  const handleUnmount = useEffectEvent(discardRecording);

  const mustStop = !isOnScreen || elapsedMs >= MAX_RECORDING_MS;
  useEffect(() => {
    if (status !== 'recording') {
      return undefined;
    }
    const timer = setInterval(() => {
      setElapsedMs(Date.now() - (take.current?.startTime ?? Date.now()));
      // On a tick, because a permission dialog returns the focus slightly late.
      if (mustStop) {
        holdRecording();
      }
    }, CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, mustStop]);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      handleUnmount();
    };
  }, []);

  return {
    status,
    levels,
    elapsedMs: Math.min(elapsedMs, MAX_RECORDING_MS),
    startRecording,
    sendRecording,
    discardRecording,
  };
};

export type VoiceRecorder = ReturnType<typeof useVoiceRecorder>;
