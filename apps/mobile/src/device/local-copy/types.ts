import type { Bytes } from '../sealed-storage/types';

export interface LocalCopy {
  /** For an image's source. */
  uri: string;
  /** What this platform's `FormData` takes for a file. */
  formPart: Blob;
  remove(): void;
}

/** Readable copies of what the vault holds, for a preview or an upload. */
export interface LocalCopies {
  /** Throws when the device is full. */
  make(content: Bytes, mime: string): Promise<LocalCopy>;
  /** For the launch: removes those that a crash left behind. */
  removeAll(): Promise<unknown>;
}
