import type {Locale} from '../types/settings';
import type {FilePicker, Sharing} from './files';
import type {ImageStore} from './ImageStore';
import type {Camera, PhotoLibrary} from './photos';
import type {RegisterStore} from './RegisterStore';

/** The part of AsyncStorage that settings need. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface Haptics {
  play(feel: 'tap' | 'success' | 'warning'): void;
}

export interface System {
  preferredLocale(): Locale;
  setKeepAwake(awake: boolean): void;
  openAppSettings(): Promise<void>;
  /** Takes over Android's back button until the returned function is called. Only the latest handler runs. */
  interceptBack(handler: () => void): () => void;
}

/** Everything outside the app's own code. The entry point hands it to `App`. */
export interface Services {
  store: RegisterStore;
  images: ImageStore;
  photoLibrary: PhotoLibrary;
  camera: Camera;
  sharing: Sharing;
  filePicker: FilePicker;
  settingsStorage: KeyValueStorage;
  haptics: Haptics;
  system: System;
}

/** Where a booth's records and photos are kept. */
export type DataServices = Pick<Services, 'store' | 'images'>;
