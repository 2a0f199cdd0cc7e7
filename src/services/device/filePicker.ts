import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {CachesDirectoryPath, exists, readDir, stat} from 'react-native-fs';
import {refuse} from '../../domain/errors';
import type {FilePicker, IncomingFile} from '../files';
import {discard, explainFailedWrite, pathOfUri} from './disk';
import {openFile} from './openFile';

const COPY_NAME = 'kanbai-incoming';

/** Android refuses to copy an empty file. Its reader can say better what is wrong with it. */
const EMPTY_FILE: IncomingFile = {
  size: 0,
  read: async () => new Uint8Array(),
  release: async () => undefined,
};

/** Any type, because mail and chat apps relabel what they carry. */
async function choose(): Promise<DocumentPickerResponse | null> {
  try {
    const [chosen] = await pick({mode: 'import'});
    return chosen;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Each copy lies in a folder with a random name, which the picker does not tell after a failure. */
async function discardCopies(): Promise<void> {
  for (const {path} of await readDir(CachesDirectoryPath).catch(() => [])) {
    if (await exists(`${path}/${COPY_NAME}`)) {
      await discard(path);
    }
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  return copy.status === 'success'
    ? pathOfUri(copy.localUri)
    : explainFailedWrite(new Error(copy.copyError));
}

function checkSize(size: number, maxBytes: number): void {
  if (size > maxBytes) {
    refuse({code: 'fileTooLarge', maxBytes});
  }
}

async function openCopy(
  {uri, size}: DocumentPickerResponse,
  maxBytes: number,
): Promise<IncomingFile> {
  // Some providers don't know the size until the file is copied.
  checkSize(size ?? 0, maxBytes);
  const path = await copyToCache(uri);
  checkSize((await stat(path)).size, maxBytes);
  return {...(await openFile(path)), release: discardCopies};
}

export const filePicker: FilePicker = {
  async pick(maxBytes) {
    const chosen = await choose();
    if (!chosen) {
      return null;
    }
    try {
      return chosen.size === 0 ? EMPTY_FILE : await openCopy(chosen, maxBytes);
    } catch (error) {
      await discardCopies();
      throw error;
    } finally {
      // iOS hands over a copy of its own. On Android this is the user's original.
      if (Platform.OS === 'ios') {
        await discard(pathOfUri(chosen.uri));
      }
    }
  },
};
