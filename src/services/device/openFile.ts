import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {read, readFile, stat} from 'react-native-fs';
import type {IncomingFile} from '../files';

type ReadRange = (start: number, end: number) => Promise<Uint8Array>;

function rangesOnDisk(path: string): ReadRange {
  return async (start, end) =>
    toByteArray(await read(path, end - start, start, 'base64'));
}

async function rangesInMemory(path: string): Promise<ReadRange> {
  const base64 = await readFile(path, 'base64');
  return async (start, end) => {
    // Four characters hold three bytes.
    const groups = base64.slice(
      Math.floor(start / 3) * 4,
      Math.ceil(end / 3) * 4,
    );
    const skipped = start % 3;
    return toByteArray(groups).slice(skipped, skipped + end - start);
  };
}

export async function openFile(
  path: string,
): Promise<Omit<IncomingFile, 'release'>> {
  const {size} = await stat(path);
  // On iOS, react-native-fs declares `read` with argument types that React Native refuses to convert.
  const readRange =
    Platform.OS === 'ios' ? await rangesInMemory(path) : rangesOnDisk(path);
  return {
    size,
    async read(offset, length) {
      const end = Math.min(offset + length, size);
      // Android rejects a read at the end of the file.
      return offset < end ? readRange(offset, end) : new Uint8Array();
    },
  };
}
