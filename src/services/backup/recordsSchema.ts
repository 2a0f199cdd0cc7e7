import * as v from 'valibot';
import type {EventRecords} from '../../types/booth';
import {
  CATEGORIES,
  RESERVATION_STATUSES,
  SALE_STATUSES,
} from '../../types/records';

const LAST_INSTANT = Date.UTC(9999, 0, 1);
const DAY_MINUTES = 24 * 60;

const text = v.string();
const optionalText = v.nullable(text);
const id = v.pipe(text, v.nonEmpty(), v.maxLength(100));
const number = v.number();
const integer = v.pipe(number, v.safeInteger());
const instant = v.pipe(integer, v.minValue(0), v.maxValue(LAST_INSTANT));
const moment = v.object({
  instant,
  utcOffset: v.pipe(integer, v.minValue(-DAY_MINUTES), v.maxValue(DAY_MINUTES)),
});
const line = v.object({itemId: id, qty: number});

const event = v.object({
  id,
  name: text,
  date: text,
  venue: optionalText,
  boothLabel: optionalText,
  menuImage: v.nullable(
    v.object({name: text, width: integer, height: integer}),
  ),
  createdAt: instant,
});

const item = v.object({
  id,
  eventId: id,
  name: text,
  price: number,
  initialStock: number,
  image: optionalText,
  category: v.nullable(v.picklist(CATEGORIES)),
  adultOnly: v.boolean(),
  owner: optionalText,
  parts: v.array(line),
  sortOrder: integer,
  hidden: v.boolean(),
});

const reservation = v.object({
  id,
  eventId: id,
  customerLabel: text,
  note: optionalText,
  prepaid: v.boolean(),
  lines: v.array(line),
  status: v.picklist(RESERVATION_STATUSES),
  createdAt: moment,
  handedOverAt: v.nullable(moment),
});

const sale = v.object({
  id,
  eventId: id,
  at: moment,
  total: number,
  received: number,
  change: number,
  status: v.picklist(SALE_STATUSES),
  reservationId: v.nullable(id),
  lines: v.array(
    v.object({...line.entries, itemName: text, unitPrice: number}),
  ),
});

const cashBox = v.object({
  float: v.nullable(
    v.object({amount: number, at: moment, revenueBefore: number}),
  ),
  moves: v.array(
    v.object({
      id,
      at: moment,
      amount: number,
      reservationId: v.nullable(id),
      throughBox: v.nullable(v.boolean()),
    }),
  ),
  counts: v.array(
    v.object({
      id,
      at: moment,
      float: number,
      expected: number,
      piles: v.array(v.object({value: number, count: number})),
    }),
  ),
});

export const MOMENT_SCHEMA = moment;

/** The shape alone: `auditEvent` holds the rules. Parsing drops any other field, such as a running total. */
export const RECORDS_SCHEMA: v.GenericSchema<unknown, EventRecords> = v.object({
  event,
  items: v.array(item),
  hotspots: v.array(
    v.object({id, itemId: id, x: number, y: number, w: number, h: number}),
  ),
  adjustments: v.array(
    v.object({id, itemId: id, delta: number, reason: text, at: moment}),
  ),
  reservations: v.array(reservation),
  sales: v.array(sale),
  cashBox,
});
