/** A file in the cache folder, on its way to the share sheet. */
export interface OutgoingFile {
  /** Text is written as UTF-8. A full disk rejects with `StorageFull`. */
  append(content: Uint8Array | string): Promise<void>;
  /** Closing the sheet without choosing is not an error. */
  share(): Promise<void>;
}

export interface Sharing {
  /** Starts an empty file, after clearing earlier ones from the cache. */
  createFile(name: string, mimeType: string): Promise<OutgoingFile>;
  /** Shares a copy of a database that would not open. */
  shareDatabase(): Promise<void>;
}

export interface IncomingFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Drops any temporary copy. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Null if cancelled. Refuses a larger file with `fileTooLarge` before reading it. */
  pick(maxBytes: number): Promise<IncomingFile | null>;
}
