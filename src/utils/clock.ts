import type {Moment} from '../types/records';

export type Clock = () => Moment;

export const deviceClock: Clock = () => {
  const now = new Date();
  return {instant: now.getTime(), utcOffset: 0 - now.getTimezoneOffset()};
};
