import {Zip} from 'fflate';

export interface ZipStream {
  zip: Zip;
  /** Hands on what the zip has produced so far. Awaiting it after each push keeps memory flat. */
  flush(): Promise<void>;
}

export function createZipStream(
  write: (chunk: Uint8Array) => Promise<void>,
): ZipStream {
  const pending: Uint8Array[] = [];
  return {
    zip: new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      pending.push(chunk);
    }),
    async flush() {
      for (const chunk of pending.splice(0)) {
        await write(chunk);
      }
    },
  };
}
