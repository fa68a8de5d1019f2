export type MediaFile = {
  readonly name: string;
  readonly mimeType: string;
  readonly bytes: Uint8Array;
};

export type MediaStore = {
  /** Resolves to the id of the stored file. */
  put(file: MediaFile): Promise<string>;
  get(id: string): Promise<MediaFile | null>;
  remove(id: string): Promise<void>;
};
