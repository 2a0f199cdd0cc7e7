import {ZipDeflate, ZipPassThrough} from 'fflate';
import {refuse} from '../../domain/errors';
import {yieldToUi} from '../../utils/batches';
import type {OutgoingFile} from '../files';
import {createZipStream} from '../zipStream';
import {createAllowance, MAX_BACKUP_BYTES, type EntryKind} from './limits';

const SLICE_BYTES = 256 * 1024;

export interface ZipWriter {
  add(path: string, kind: EntryKind, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/** Each entry is in the file before `add` resolves, so nothing piles up in memory. */
export function createZipWriter(file: OutgoingFile): ZipWriter {
  const allow = createAllowance();
  let written = 0;
  let sinceYield = 0;
  const {zip, flush} = createZipStream(chunk => {
    written += chunk.length;
    if (written > MAX_BACKUP_BYTES) {
      refuse({code: 'backupTooLarge'});
    }
    return file.append(chunk);
  });

  return {
    async add(path, kind, bytes) {
      allow(kind, bytes.length);
      // Photos are compressed already.
      const entry =
        kind === 'photo'
          ? new ZipPassThrough(path)
          : new ZipDeflate(path, {level: 1});
      zip.add(entry);
      for (let start = 0; start <= bytes.length; start += SLICE_BYTES) {
        const slice = bytes.subarray(start, start + SLICE_BYTES);
        entry.push(slice, slice.length < SLICE_BYTES);
        await flush();
        sinceYield += slice.length;
        if (sinceYield >= SLICE_BYTES) {
          sinceYield = 0;
          await yieldToUi();
        }
      }
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
