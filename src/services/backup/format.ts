import * as v from 'valibot';
import {auditEvent} from '../../domain/audit';
import {problemOf, refuse} from '../../domain/errors';
import type {EventRecords} from '../../types/booth';
import type {ImageFormat} from '../ImageStore';
import {MAX_ENTRIES} from './limits';
import {MOMENT_SCHEMA, RECORDS_SCHEMA} from './recordsSchema';

/** Raise it whenever an older app would lose or misread something. */
export const BACKUP_FORMAT = 1;
export const MANIFEST_PATH = 'kanbai-backup.json';

const VERSIONED = v.object({format: v.number()});
const MANIFEST = v.object({
  format: v.literal(BACKUP_FORMAT),
  savedAt: MOMENT_SCHEMA,
  eventCount: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(MAX_ENTRIES),
  ),
});
export type Manifest = v.InferOutput<typeof MANIFEST>;

export function eventPath(index: number): string {
  return `events/${index + 1}.json`;
}

export function photoPath(index: number, format: ImageFormat): string {
  return `photos/${index + 1}.${format}`;
}

function shaped<T>(schema: v.GenericSchema<unknown, T>, value: unknown): T {
  const result = v.safeParse(schema, value, {abortEarly: true});
  return result.success ? result.output : refuse({code: 'backupDamaged'});
}

export function checkedManifest(value: unknown): Manifest {
  return shaped(VERSIONED, value).format > BACKUP_FORMAT
    ? refuse({code: 'backupNewer'})
    : shaped(MANIFEST, value);
}

export function checkedRecords(value: unknown): EventRecords {
  const records = shaped(RECORDS_SCHEMA, value);
  try {
    auditEvent(records);
  } catch (error) {
    refuse({
      code: 'backupBreaksRule',
      name: records.event.name,
      rule: problemOf(error) ?? {code: 'recordsDisagree'},
    });
  }
  return records;
}
