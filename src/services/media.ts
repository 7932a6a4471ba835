import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {MediaKind} from '../api/schema';

/** A temporary file from a picker, camera or recorder. */
export interface MediaSource {
  /** `file:` on the phone, `blob:` in the browser. */
  uri: string;
  mimeType: string;
  width?: number;
  height?: number;
  durationMs?: number;
}

/** A file kept on the device until it is deleted. Plain JSON, so a store can persist it. */
export interface LocalMedia extends Omit<MediaSource, 'uri'> {
  id: string;
  kind: MediaKind;
  byteCount: number;
}

export type UploadPart = Blob | {uri: string; name: string; type: string};

export interface MediaFiles {
  /** Takes over the temporary file, whose `uri` is invalid afterwards. */
  importFile(source: MediaSource): Promise<LocalMedia>;
  /** Rejects if the file is gone. A URI is valid only until the app restarts. */
  getUri(id: string): Promise<string>;
  /** Returns what this platform's FormData accepts as a file. */
  getUploadPart(media: LocalMedia): Promise<UploadPart>;
  deleteFile(id: string): Promise<void>;
}

export type PickableKind = Exclude<MediaKind, 'audio'>;
export type CameraFacing = 'front' | 'back';
export type CameraProblem = 'denied' | 'unavailable';

export interface CameraHandle {
  takePhoto(): Promise<MediaSource>;
}

/** Fills its parent, and asks for permission when it mounts. */
export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  onReady: () => void;
  onProblem: (problem: CameraProblem) => void;
}

export interface CropperProps {
  uri: string;
  /** Width divided by height. */
  aspectRatio: number;
  onCrop: (source: MediaSource) => void;
  onCancel: () => void;
  /** The platform cannot decode the image. */
  onError: () => void;
}

/** Fills its parent. */
export interface CachedImageProps {
  uri: string;
  /** Identifies the image in the cache, whatever the signature in `uri`. */
  cacheKey: string;
  resizeMode: 'cover' | 'contain';
  onError: () => void;
}

export interface VideoProps {
  uri: string;
  resizeMode?: 'cover' | 'contain';
  isPaused?: boolean;
  isMuted?: boolean;
  hasControls?: boolean;
  onProgress?: (positionMs: number) => void;
  onEnd?: () => void;
  onError?: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface MediaServices {
  files: MediaFiles;
  /** Resolves with an empty list when the member cancels. */
  pickFiles(kinds: PickableKind[], maxCount: number): Promise<MediaSource[]>;
  /** Phone only. Resolves with null when the member cancels. */
  recordVideo?(maxSeconds: number): Promise<MediaSource | CameraProblem | null>;
  /** Phone only: invalidates every picked, captured or cropped MediaSource. */
  deleteTemporaryFiles?(): Promise<void>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  Cropper: ComponentType<CropperProps>;
  CachedImage: ComponentType<CachedImageProps>;
  Video: ComponentType<VideoProps>;
  /** Deletes cached images, stored drafts and downloads. */
  clearLocalMedia(): Promise<void>;
}
