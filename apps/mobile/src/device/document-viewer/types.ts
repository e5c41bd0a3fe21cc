import type { DeviceResult } from '../result';

export interface DocumentViewer {
  openPdf(title: string, content: Uint8Array<ArrayBuffer>): Promise<DeviceResult<void>>;
  /** Removes the readable copies that opening has left behind. */
  removeCopies(): Promise<DeviceResult<void>>;
}
