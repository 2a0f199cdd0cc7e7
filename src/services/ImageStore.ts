import type {StoredImage} from '../types/records';

/** The longest edge kept, in pixels: enough for a tile, and for a menu's small print. */
export const IMAGE_EDGE = {item: 640, menu: 2560} as const;
export type ImageUse = keyof typeof IMAGE_EDGE;

export type ImageFormat = 'jpg' | 'png';

/** The app's own copies of photos, under relative names. A full disk rejects with `StorageFull`. */
export interface ImageStore {
  /** Keeps an upright, scaled-down copy. Refuses a file that is no image with `notAnImage`. */
  saveFromUri(uri: string, use: ImageUse): Promise<StoredImage>;
  /** Keeps the bytes as they are, under a new name. */
  saveBytes(bytes: Uint8Array, format: ImageFormat): Promise<string>;
  /** Null when the file is missing. */
  readBytes(name: string): Promise<Uint8Array | null>;
  /** Resolves with the copy's name, or null when the file is missing. */
  copy(name: string): Promise<string | null>;
  /** A missing file is not an error. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
  /** Where an `Image` finds the file today. Never store it. */
  uriOf(name: string): string;
}

export function formatOfPhoto(name: string): ImageFormat {
  return name.endsWith('.png') ? 'png' : 'jpg';
}
