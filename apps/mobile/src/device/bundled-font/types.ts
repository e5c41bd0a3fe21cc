/** The bytes of the font that PDFs made on the device embed. It needs no network. */
export type ReadBundledFont = () => Promise<Uint8Array>;
