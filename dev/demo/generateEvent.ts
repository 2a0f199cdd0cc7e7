import {EMPTY_CASH_BOX} from '../../src/domain/cashBox';
import {dayOf} from '../../src/domain/time';
import type {EventRecords} from '../../src/types/booth';
import type {ItemRecord, StockAdjustment} from '../../src/types/records';
import {generateTrade} from './generateTrade';
import type {BoothPlan} from './plan';
import {createRandom, type Random} from './random';
import {DAY, shifted} from './schedule';
import {createShelf} from './shelf';
import {REASONS} from './words';

const LOST_COPIES = [
  {position: 0, reason: REASONS.sample, progress: 0},
  {position: 1, reason: REASONS.sample, progress: 0},
  {position: 0, reason: REASONS.gift, progress: 0.12},
  {position: 2, reason: REASONS.damaged, progress: 0.43},
];

function stockItems(
  plan: BoothPlan,
  eventId: string,
  random: Random,
): ItemRecord[] {
  const products = plan.products.map(product => ({
    ...product,
    id: random.id(),
  }));
  return products.map((product, sortOrder) => ({
    id: product.id,
    eventId,
    name: product.name[plan.locale],
    price: product.price,
    initialStock: product.stock,
    image: null,
    category: product.category,
    adultOnly: false,
    owner: null,
    parts: (product.contains ?? []).map(art => ({
      itemId: products.find(part => part.art === art)!.id,
      qty: 1,
    })),
    sortOrder,
    hidden: false,
  }));
}

function loseCopies(
  plan: BoothPlan,
  items: readonly ItemRecord[],
  random: Random,
): StockAdjustment[] {
  return LOST_COPIES.filter(({position}) => position < items.length).map(
    ({position, reason, progress}) => ({
      id: random.id(),
      itemId: items[position]!.id,
      delta: -1,
      reason: reason[plan.locale],
      at: shifted(plan.opensAt, plan.tradingMs * progress),
    }),
  );
}

export function generateEvent(plan: BoothPlan): EventRecords {
  const {locale, opensAt} = plan;
  const random = createRandom(plan.seed);
  const eventId = random.id();
  const items = stockItems(plan, eventId, random);
  const adjustments = loseCopies(plan, items, random);
  const shelf = createShelf(plan.products, items, adjustments, random);
  return {
    event: {
      id: eventId,
      name: plan.name[locale],
      date: dayOf(opensAt),
      venue: plan.venue[locale],
      boothLabel: plan.boothLabel[locale],
      menuImage: null,
      createdAt: opensAt.instant - 10 * DAY,
    },
    items,
    hotspots: [],
    adjustments,
    ...generateTrade({plan, eventId, shelf, random}),
    cashBox: EMPTY_CASH_BOX,
  };
}
