import {refuse, StorageFull} from '../../src/domain/errors';
import {
  formatOfPhoto,
  IMAGE_EDGE,
  type ImageFormat,
  type ImageStore,
} from '../../src/services/ImageStore';
import {newId} from '../../src/utils/newId';

export interface MemoryImages extends ImageStore {
  files: Map<string, Uint8Array>;
  /** How many more files fit before saving rejects with `StorageFull`. */
  setRoom(files: number): void;
}

/** A URI that ends in `.jpg` or `.png` is a portrait photo whose bytes spell the URI. Any other is no image. */
export function createMemoryImages(): MemoryImages {
  const files = new Map<string, Uint8Array>();
  let room = Infinity;

  async function saveBytes(bytes: Uint8Array, format: ImageFormat) {
    if (room < 1) {
      throw new StorageFull();
    }
    room -= 1;
    const name = `${newId()}.${format}`;
    files.set(name, Uint8Array.from(bytes));
    return name;
  }

  return {
    files,
    setRoom(count) {
      room = count;
    },
    saveBytes,
    async saveFromUri(uri, use) {
      if (!/\.(jpg|png)$/.test(uri)) {
        refuse({code: 'notAnImage'});
      }
      const name = await saveBytes(new TextEncoder().encode(uri), 'jpg');
      return {name, width: IMAGE_EDGE[use] * 0.75, height: IMAGE_EDGE[use]};
    },
    readBytes: async name => files.get(name) ?? null,
    async copy(name) {
      const bytes = files.get(name);
      return bytes ? saveBytes(bytes, formatOfPhoto(name)) : null;
    },
    async remove(name) {
      files.delete(name);
    },
    list: async () => [...files.keys()],
    uriOf: name => `file:///images/${name}`,
  };
}
