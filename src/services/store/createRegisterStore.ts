import type {BoothChange} from '../../types/booth';
import type {Clock} from '../../utils/clock';
import type {RegisterStore} from '../RegisterStore';
import {createCashBoxStore} from './cashBoxStore';
import type {Access, Database} from './Database';
import {createEventStore} from './eventStore';
import {createItemStore} from './itemStore';
import {createReservationStore} from './reservationStore';
import {createSaleStore} from './saleStore';

/** Every write reads what it needs, asks the domain, and saves the answer, all in one transaction. */
export function createRegisterStore(
  database: Database,
  clock: Clock,
): RegisterStore {
  const listeners = new Set<(change: BoothChange) => void>();

  function tell(change: BoothChange): void {
    for (const listener of [...listeners]) {
      try {
        listener(change);
      } catch (error) {
        // The write is on disk. Reporting it as failed would have the operator do it again.
        console.error(error);
      }
    }
  }

  const access: Access = {
    read: database.read,
    async write(job) {
      const changes: BoothChange[] = [];
      const result = await database.write(tables =>
        job({
          tables,
          now: clock(),
          announce(change) {
            changes.push(change);
          },
        }),
      );
      changes.forEach(tell);
      return result;
    },
  };
  return {
    ...createEventStore(access),
    ...createItemStore(access),
    ...createSaleStore(access),
    ...createReservationStore(access),
    ...createCashBoxStore(access),
    open: database.open,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
