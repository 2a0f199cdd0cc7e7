import type {Moment} from '../../src/types/records';

const TOKYO = 540;

/** The moment at which a clock in that zone reads `2027-01-10 10:05:09`. */
export function momentAt(wallClock: string, utcOffset = TOKYO): Moment {
  const asUtc = Date.parse(`${wallClock.replace(' ', 'T')}Z`);
  return {instant: asUtc - utcOffset * 60_000, utcOffset};
}

/** Stands still until it is set. */
export function createTestClock(start = '2027-01-10 10:05:09') {
  let moment = momentAt(start);
  return {
    now: () => moment,
    set(wallClock: string, utcOffset = TOKYO) {
      moment = momentAt(wallClock, utcOffset);
    },
  };
}
export type TestClock = ReturnType<typeof createTestClock>;
