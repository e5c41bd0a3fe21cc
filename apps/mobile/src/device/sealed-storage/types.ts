export type Bytes = Uint8Array<ArrayBuffer>;

/**
 * Records and files, encrypted with AES-GCM under a key of the store's own. Their names are not
 * encrypted. What has been damaged reads as missing; storage that fails throws.
 */
export interface SealedStore {
  readRecords(): Promise<Map<string, string>>;
  writeRecord(name: string, text: string): Promise<void>;
  removeRecord(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
  readFile(name: string): Promise<Bytes | undefined>;
  writeFile(name: string, content: Bytes): Promise<void>;
  removeFile(name: string): Promise<void>;
}

export interface SealedStorage {
  /** Makes the store and its key on first use. Throws while the key cannot be read. */
  open(name: string): Promise<SealedStore>;
  exists(name: string): Promise<boolean>;
  destroy(name: string): Promise<void>;
}
