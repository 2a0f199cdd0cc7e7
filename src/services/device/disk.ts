import {exists, getFSInfo, unlink} from 'react-native-fs';
import {StorageFull} from '../../domain/errors';

/** Generous, because Android counts its own reserve as free. */
const NEARLY_FULL_BYTES = 256 * 1024 * 1024;
const NO_SPACE = /ENOSPC|No space left/;
const FILE_SCHEME = 'file://';

export function uriOfPath(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** react-native-fs strips the scheme itself, but does not decode. */
export function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function fileNameOf(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export async function removeIfPresent(path: string): Promise<void> {
  await unlink(path).catch(async (error: unknown) => {
    if (await exists(path)) {
      throw error;
    }
  });
}

/** Tidies up without failing, so that it never hides a result or an earlier error. */
export async function discard(path: string): Promise<void> {
  await unlink(path).catch(() => undefined);
}

export async function isNearlyFull(): Promise<boolean> {
  const {freeSpace} = await getFSInfo();
  return freeSpace < NEARLY_FULL_BYTES;
}

/** Android names a full disk. iOS says ENOENT whatever went wrong, so the free space decides. */
export async function explainFailedWrite(error: Error): Promise<never> {
  const full = NO_SPACE.test(error.message) || (await isNearlyFull());
  throw full ? new StorageFull() : error;
}

/** Waits for a write to the path. If it fails, no partial file is left. */
export async function finishWrite(
  path: string,
  write: Promise<void>,
): Promise<void> {
  try {
    await write.catch(explainFailedWrite);
  } catch (error) {
    await discard(path);
    throw error;
  }
}
