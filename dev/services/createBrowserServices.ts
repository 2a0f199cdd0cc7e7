import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Services} from '../../src/services/Services';
import {createSqliteStore} from '../../src/services/sqlite/createSqliteStore';
import {connectToDatabase} from './database';
import {filePicker, photoLibrary} from './fileChooser';
import {openImageStore} from './imageStore';
import {sharing} from './sharing';
import {haptics, system} from './system';
import {camera} from './webcam';

export async function createBrowserServices(): Promise<Services> {
  return {
    store: createSqliteStore(connectToDatabase()),
    images: await openImageStore(),
    photoLibrary,
    camera,
    sharing,
    filePicker,
    settingsStorage: AsyncStorage,
    haptics,
    system,
  };
}
