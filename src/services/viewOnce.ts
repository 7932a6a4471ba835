import type {UploadPart} from './media';

export interface TemporaryFile {
  uri: string;
  /** The file as a FormData value, for a report. */
  formPart: UploadPart;
  deleteFile(): Promise<void>;
}

/** Holds disappearing media outside every cache. */
export interface ViewOnceServices {
  createTemporaryFile(content: Blob): Promise<TemporaryFile>;
  /** Phone only: deletes the files of a viewer that the system killed. */
  deleteLeftoverFiles?(): Promise<void>;
  /** Phone only. */
  setScreenCaptureBlocked?(isBlocked: boolean): Promise<void>;
}
