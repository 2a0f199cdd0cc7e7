import {wallClock} from '../../src/domain/time';
import type {Moment} from '../../src/types/records';
import type {BoothPlan} from './plan';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

const DOORS_OPEN = 10 * HOUR;
const DOORS_CLOSE = 16 * HOUR;
const SHORTEST_TRADING = 4 * HOUR;

type TradingHours = Pick<BoothPlan, 'opensAt' | 'tradingMs'>;

export function shifted(moment: Moment, milliseconds: number): Moment {
  return {...moment, instant: Math.floor(moment.instant + milliseconds)};
}

function sinceMidnight(moment: Moment): number {
  return wallClock(moment).getTime() % DAY;
}

/** No sale lies in the future, so a demo loaded in the morning has opened early. */
export function tradingToday(now: Moment): TradingHours {
  const time = sinceMidnight(now);
  const opening = Math.max(0, Math.min(DOORS_OPEN, time - SHORTEST_TRADING));
  return {
    opensAt: shifted(now, opening - time),
    tradingMs: Math.min(time, DOORS_CLOSE) - opening,
  };
}

export function tradingDaysAgo(now: Moment, days: number): TradingHours {
  return {
    opensAt: shifted(now, DOORS_OPEN - sinceMidnight(now) - days * DAY),
    tradingMs: DOORS_CLOSE - DOORS_OPEN,
  };
}
