import type {Day, Moment} from '../types/records';

const MINUTE = 60_000;
const DAY_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** A Date whose UTC fields read as the clock on the wall did at that moment. */
export function wallClock({instant, utcOffset}: Moment): Date {
  return new Date(instant + utcOffset * MINUTE);
}

/** `2027-01-10 10:05:09` */
export function dateTimeOf(moment: Moment): string {
  const iso = wallClock(moment).toISOString();
  return `${iso.slice(0, 10)} ${iso.slice(11, 19)}`;
}

export function dayOf(moment: Moment): Day {
  return dateTimeOf(moment).slice(0, 10);
}

export function hourOf(moment: Moment): number {
  return wallClock(moment).getUTCHours();
}

/** `9:05` */
export function timeOf(moment: Moment): string {
  return `${hourOf(moment)}${dateTimeOf(moment).slice(13, 16)}`;
}

/** A Date whose UTC fields hold the calendar date. */
export function midnightOf(day: Day): Date {
  return new Date(`${day}T00:00:00Z`);
}

export function isDay(text: string): boolean {
  const instant = midnightOf(text).getTime();
  return (
    DAY_PATTERN.test(text) &&
    !Number.isNaN(instant) &&
    dayOf({instant, utcOffset: 0}) === text
  );
}
