import {refuse} from '../../domain/errors';
import {MEGABYTE} from '../../utils/numbers';

export const MAX_BACKUP_MEGABYTES = 150;

export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * MEGABYTE;

/** In unpacked bytes. Records are all in memory at once, and photos one at a time. */
const ROOM = {
  records: {each: 64 * MEGABYTE, together: 64 * MEGABYTE},
  photo: {each: 32 * MEGABYTE, together: MAX_BACKUP_BYTES},
};
/** Under half of what a plain zip can list, because macOS doubles the entries when it zips a folder. */
export const MAX_ENTRIES = 30_000;

export type EntryKind = keyof typeof ROOM;
export type Allowance = (kind: EntryKind, bytes: number) => void;

/** Counts entries against the limits. Writing and reading share it, so what is written can be restored. */
export function createAllowance(): Allowance {
  const used = {records: 0, photo: 0, entries: 0};
  return (kind, bytes) => {
    used[kind] += bytes;
    used.entries += 1;
    if (
      bytes > ROOM[kind].each ||
      used[kind] > ROOM[kind].together ||
      used.entries > MAX_ENTRIES
    ) {
      refuse({code: 'backupTooLarge'});
    }
  };
}
