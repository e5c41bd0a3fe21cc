import type { DeviceResult } from '../result';
import type { Bytes } from '../sealed-storage/types';

export interface NamedFile {
  /** With its extension. */
  name: string;
  mime: string;
  content: Bytes;
}

/** Hands files to other apps. */
export interface DocumentViewer {
  /** Opens the system's share sheet. A browser without one downloads the file. */
  share(file: NamedFile): Promise<DeviceResult<void>>;
  /** Removes the readable copies that sharing has left behind. */
  removeCopies(): Promise<DeviceResult<void>>;
}
