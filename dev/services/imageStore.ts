import {openDB, type DBSchema} from 'idb';
import {StorageFull} from '../../src/domain/errors';
import {
  formatOfPhoto,
  IMAGE_EDGE,
  type ImageFormat,
  type ImageStore,
} from '../../src/services/ImageStore';
import {newId} from '../../src/utils/newId';
import {MIME_TYPES, scaleImage} from './scaleImage';

interface ImageSchema extends DBSchema {
  files: {key: string; value: File};
}

/** Fails to load as a missing file does, without a request. */
const MISSING_IMAGE = 'data:image/jpeg;base64,';

export async function openImageStore(): Promise<ImageStore> {
  const database = await openDB<ImageSchema>('kanbai-images', 1, {
    upgrade: fresh => fresh.createObjectStore('files'),
  });
  // `uriOf` can't wait, so every handle is kept ready. The bytes stay on disk.
  const files = new Map(
    (await database.getAll('files')).map(file => [file.name, file]),
  );
  const uris = new Map<string, string>();

  async function keep(content: BlobPart, format: ImageFormat): Promise<string> {
    const name = `${newId()}.${format}`;
    const file = new File([content], name, {type: MIME_TYPES[format]});
    await database.put('files', file, name).catch((error: Error) => {
      throw error.name === 'QuotaExceededError' ? new StorageFull() : error;
    });
    files.set(name, file);
    return name;
  }

  return {
    async saveFromUri(uri, use) {
      const source = await (await fetch(uri)).blob();
      const {content, format, ...size} = await scaleImage(
        source,
        IMAGE_EDGE[use],
      );
      return {name: await keep(content, format), ...size};
    },
    saveBytes: (bytes, format) => keep(bytes.slice(), format),
    async readBytes(name) {
      const file = files.get(name);
      return file ? new Uint8Array(await file.arrayBuffer()) : null;
    },
    async copy(name) {
      const file = files.get(name);
      return file ? keep(file, formatOfPhoto(name)) : null;
    },
    async remove(name) {
      await database.delete('files', name);
      URL.revokeObjectURL(uris.get(name) ?? '');
      uris.delete(name);
      files.delete(name);
    },
    list: async () => [...files.keys()],
    uriOf(name) {
      const file = files.get(name);
      if (file && !uris.has(name)) {
        uris.set(name, URL.createObjectURL(file));
      }
      return uris.get(name) ?? MISSING_IMAGE;
    },
  };
}
