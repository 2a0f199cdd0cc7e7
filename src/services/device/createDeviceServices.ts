import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../Services';
import {createSqliteStore} from '../sqlite/createSqliteStore';
import {camera} from './camera';
import {connectToDatabase} from './database';
import {filePicker} from './filePicker';
import {haptics} from './haptics';
import {images} from './imageStore';
import {photoLibrary} from './photoLibrary';
import {sharing} from './sharing';
import {system} from './system';

export function createDeviceServices(): Services {
  return {
    store: createSqliteStore(connectToDatabase()),
    images,
    photoLibrary,
    camera,
    sharing,
    filePicker,
    settingsStorage: createAsyncStorage('settings'),
    haptics,
    system,
  };
}
