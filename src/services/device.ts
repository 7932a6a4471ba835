import type {ComponentType, ReactNode} from 'react';

export type HapticKind = 'selection' | 'impact' | 'success' | 'error';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** `yyyy-MM-dd` or `HH:mm`, without a time zone; empty when unset. */
  value: string;
  /** `yyyy-MM-dd`. */
  minimumDate?: string;
  onChange: (value: string) => void;
  /** The field that opens the picker. */
  children: ReactNode;
}

export interface WebPageProps {
  url: string;
  title: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

/** The browser's font size setting, as a multiple of its default. */
export interface BrowserFontScale {
  getScale(): number;
  /** Returns a function that removes `listener`. */
  onChange(listener: (scale: number) => void): () => void;
}

/** Optional members exist only where the system supports them. */
export interface DeviceServices {
  appVersion: string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  WebPage: ComponentType<WebPageProps>;
  copyText(text: string): Promise<void>;
  shareLink(url: string): Promise<'shared' | 'copied'>;
  /** Downloads a file, offers it to the member and returns the HTTP status. */
  saveRemoteFile(file: RemoteFile): Promise<number>;
  browserFontScale?: BrowserFontScale;
  triggerHaptic?(kind: HapticKind): void;
  openSystemSettings?(): Promise<void>;
  hideSplash?(): Promise<void>;
}
