import {events} from './events';
import {extremes} from './extremes';
import {firstRun} from './firstRun';
import {items, newItems} from './items';
import {recovery} from './recovery';
import {register} from './register';
import {handOver, reservations} from './reservations';
import {sales} from './sales';

/** Each leg starts from a fresh install. Between them they reach every screen. */
export const LEGS = {
  extremes,
  firstRun,
  events,
  register,
  items,
  newItems,
  reservations,
  handOver,
  sales,
  recovery,
};
