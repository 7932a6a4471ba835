import type {MediaSource} from './media';

export interface VoiceRecording {
  /** The caller owns the resulting file. */
  finishRecording(): Promise<MediaSource>;
  cancelRecording(): Promise<void>;
}

export interface PlaybackListeners {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

export interface VoicePlayback {
  seekTo(positionMs: number): Promise<void>;
  stopPlayback(): Promise<void>;
}

export interface VoiceServices {
  /**
   * Resolves to null when microphone access is denied. `onLevel` receives the
   * loudness, from 0 to 100, about ten times a second.
   */
  startRecording(
    onLevel: (level: number) => void,
  ): Promise<VoiceRecording | null>;
  startPlayback(
    uri: string,
    startPositionMs: number,
    listeners: PlaybackListeners,
  ): Promise<VoicePlayback>;
}
