/** Asks for the device's biometrics or passcode. */
export interface AppLock {
  /** Resolves to false when the device has no lock or the member cancels. */
  enableLock(promptTitle: string): Promise<boolean>;
  disableLock(): Promise<void>;
  requestUnlock(promptTitle: string): Promise<boolean>;
}
