import {readDir, TemporaryDirectoryPath} from 'react-native-fs';
import {discard, fileNameOf} from './disk';

/** What the picker and the camera name their files. On Android, the picker keeps any extension. */
const TEMPORARY_PHOTO = /^rn_image_picker_lib_temp_|\.(jpe?g|png|gif)$/;

/** A form may preview these, or save them again after a failure, until the app closes. */
const handedOut = new Set<string>();

/**
 * Keeps these photos and clears those that nothing can refer to: earlier runs',
 * and the full-size copy of each original that the picker forgets on Android.
 */
export async function keepTemporaryPhotos(
  uris: readonly string[],
): Promise<void> {
  uris.forEach(uri => handedOut.add(fileNameOf(uri)));
  const files = await readDir(TemporaryDirectoryPath).catch(() => []);
  await Promise.all(
    files
      .filter(({name}) => TEMPORARY_PHOTO.test(name) && !handedOut.has(name))
      .map(({path}) => discard(path)),
  );
}
