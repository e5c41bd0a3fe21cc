declare module 'heic-decode' {
  interface Size {
    width: number;
    height: number;
  }
  interface Image extends Size {
    decode(): Promise<Size & { data: Uint8ClampedArray<ArrayBuffer> }>;
  }
  const heic: { all(input: { buffer: Uint8Array }): Promise<Image[]> };
  export default heic;
}
