import type { PickedFile } from './types';

export function blobFile(blob: Blob, name?: string): PickedFile {
  const uri = URL.createObjectURL(blob);
  return {
    uri,
    name,
    size: blob.size,
    read: async (length) => new Uint8Array(await blob.slice(0, length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
