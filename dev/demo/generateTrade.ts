import {bareLines, totalOf} from '../../src/domain/lines';
import type {EventRecords} from '../../src/types/booth';
import type {
  Moment,
  Reservation,
  Sale,
  SaleLine,
} from '../../src/types/records';
import type {BoothPlan} from './plan';
import type {Random} from './random';
import {DAY, shifted} from './schedule';
import type {Shelf} from './shelf';
import {CUSTOMERS, NOTES} from './words';

interface Counter {
  plan: BoothPlan;
  eventId: string;
  shelf: Shelf;
  random: Random;
}

type Progress = Pick<Reservation, 'status' | 'prepaid'>;

const UNPAID: Progress = {status: 'waiting', prepaid: false};
const PROGRESS_CYCLE: readonly Progress[] = [
  UNPAID,
  {status: 'waiting', prepaid: true},
  UNPAID,
  {status: 'handed_over', prepaid: false},
  UNPAID,
  {status: 'handed_over', prepaid: true},
  UNPAID,
  {status: 'cancelled', prepaid: false},
];

/** Customers round what they hand over up to one of these. */
const PAYMENT_STEPS = [1, 1, 1, 500, 1_000, 1_000, 1_000, 5_000];
const ONE_VOID_IN = 60;

/** The queue is longest soon after the doors open. */
function visitTime({plan, random}: Counter): Moment {
  const progress = Math.min(random.next(), random.between(0.15, 1.3));
  return shifted(plan.opensAt, plan.tradingMs * progress);
}

function sell(
  {eventId, random}: Counter,
  terms: Pick<Sale, 'lines' | 'at' | 'status' | 'reservationId'>,
  prepaid: boolean = false,
): Sale {
  const total = totalOf(terms.lines);
  const step = random.pick(PAYMENT_STEPS);
  const received = prepaid ? total : Math.ceil(total / step) * step;
  return {
    id: random.id(),
    eventId,
    total,
    received,
    change: received - total,
    ...terms,
  };
}

function reserve(
  counter: Counter,
  index: number,
  progress: Progress,
  lines: readonly SaleLine[],
): Reservation {
  const {plan, eventId, random} = counter;
  const nickname = CUSTOMERS[index % CUSTOMERS.length]![plan.locale];
  const round = Math.floor(index / CUSTOMERS.length) + 1;
  return {
    ...progress,
    id: random.id(),
    eventId,
    customerLabel: round === 1 ? nickname : `${nickname} ${round}`,
    note: NOTES[index % PROGRESS_CYCLE.length]?.[plan.locale] ?? null,
    lines: bareLines(lines),
    createdAt: shifted(plan.opensAt, (index / plan.reservations / 3 - 3) * DAY),
    handedOverAt: progress.status === 'handed_over' ? visitTime(counter) : null,
  };
}

export function generateTrade(
  counter: Counter,
): Pick<EventRecords, 'reservations' | 'sales'> {
  const {plan, shelf} = counter;
  const reservations: Reservation[] = [];
  const sales: Sale[] = [];

  for (let index = 0; index < plan.reservations; index++) {
    const progress =
      sales.length < plan.sales
        ? PROGRESS_CYCLE[index % PROGRESS_CYCLE.length]!
        : UNPAID;
    const lines = shelf.takeOrder();
    const reservation = reserve(counter, index, progress, lines);
    const at = progress.prepaid
      ? reservation.createdAt
      : reservation.handedOverAt;
    reservations.push(reservation);
    if (at) {
      sales.push(
        sell(
          counter,
          {lines, at, status: 'completed', reservationId: reservation.id},
          progress.prepaid,
        ),
      );
    }
  }

  while (sales.length < plan.sales) {
    sales.push(
      sell(counter, {
        lines: shelf.takeOrder(),
        at: visitTime(counter),
        status: (sales.length + 1) % ONE_VOID_IN === 0 ? 'voided' : 'completed',
        reservationId: null,
      }),
    );
  }

  return {
    reservations,
    sales: sales.sort((a, b) => a.at.instant - b.at.instant),
  };
}
