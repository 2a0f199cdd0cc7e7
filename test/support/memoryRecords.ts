import {refuse} from '../../src/domain/errors';
import type {CashBox} from '../../src/types/cashBox';
import type {
  BoothEvent,
  Cart,
  Hotspot,
  HourTotals,
  Item,
  Reservation,
  Sale,
  StockAdjustment,
} from '../../src/types/records';

/** Entries are replaced and never mutated, so a copy of each map is a full snapshot. */
export function emptyRecords() {
  return {
    events: new Map<string, BoothEvent>(),
    items: new Map<string, Item>(),
    adjustments: new Map<string, StockAdjustment>(),
    sales: new Map<string, Sale>(),
    reservations: new Map<string, Reservation>(),
    hotspotsByEvent: new Map<string, Hotspot[]>(),
    hoursByEvent: new Map<string, HourTotals[]>(),
    cartByEvent: new Map<string, Cart>(),
    cashByEvent: new Map<string, CashBox>(),
    app: new Map<'openEventId', string | null>(),
  };
}
export type Records = ReturnType<typeof emptyRecords>;

export function putAll<T extends {id: string}>(
  map: Map<string, T>,
  records: readonly T[],
) {
  records.forEach(record => map.set(record.id, record));
}

export function ofEvent<T extends {eventId: string}>(
  map: Map<string, T>,
  eventId: string,
) {
  return [...map.values()].filter(record => record.eventId === eventId);
}

export function addAll<T extends {id: string}>(
  map: Map<string, T>,
  records: readonly T[],
  ifTaken: 'alreadySold' | 'recordsDisagree' = 'recordsDisagree',
) {
  if (records.some(record => map.has(record.id))) {
    refuse({code: ifTaken});
  }
  putAll(map, records);
}
