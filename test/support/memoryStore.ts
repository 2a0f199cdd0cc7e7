import {StorageFull} from '../../src/domain/errors';
import type {RegisterStore} from '../../src/services/RegisterStore';
import {createRegisterStore} from '../../src/services/store/createRegisterStore';
import {deviceClock, type Clock} from '../../src/utils/clock';
import {mapValues} from '../../src/utils/collections';
import {createQueue} from '../../src/utils/queue';
import {emptyRecords, type Records} from './memoryRecords';
import {memoryTables} from './memoryTables';

export interface MemoryStore extends RegisterStore {
  /** While set, every write runs to its commit and then rejects with `StorageFull`. */
  setFull(full: boolean): void;
}

/** The app's rules over maps. A write works on a copy, which takes the original's place only if it succeeds. */
export function createMemoryStore(clock: Clock = deviceClock): MemoryStore {
  const enqueue = createQueue();
  let records = emptyRecords();
  let isFull = false;
  const store = createRegisterStore(
    {
      open: async () => undefined,
      read: job => enqueue(() => job(memoryTables(records))),
      write: job =>
        enqueue(async () => {
          const copy = mapValues<keyof Records, Map<string, unknown>, unknown>(
            records,
            map => new Map(map),
          ) as Records;
          const result = await job(memoryTables(copy));
          if (isFull) {
            throw new StorageFull();
          }
          records = copy;
          return result;
        }),
    },
    clock,
  );
  return {
    ...store,
    setFull(full) {
      isFull = full;
    },
  };
}
