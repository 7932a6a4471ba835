export interface MediaServices {
  /** Deletes cached images, stored drafts and downloads. */
  clearLocalMedia(): Promise<void>;
}
