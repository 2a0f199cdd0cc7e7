import {MAX_STOCK} from '../../src/domain/limits';
import type {EventRecords} from '../../src/types/booth';
import type {Moment} from '../../src/types/records';
import type {Locale} from '../../src/types/settings';
import {deviceClock} from '../../src/utils/clock';
import {chunk} from '../../src/utils/collections';
import {generateEvent} from './generateEvent';
import type {BoothPlan, Product} from './plan';
import {BOOKS, EXTRAS, GOODS} from './products';
import {tradingDaysAgo, tradingToday} from './schedule';
import {AUTUMN_FAIR, SUMMER_FAIR, WINTER_FAIR} from './words';

export interface BoothSize {
  items: number;
  sales: number;
  reservations: number;
  seed: number;
}

export const USUAL_SIZE: BoothSize = {
  items: 30,
  sales: 2_000,
  reservations: 50,
  seed: 1,
};

const SPARE_STOCK = 5_000;
const MOST_ON_MENU = 30;
const MENU_COLUMNS = 6;

/** Today's booth in mid-trade, and two finished events. */
export function showcasePlans(locale: Locale, now: Moment): BoothPlan[] {
  const past = {
    locale,
    menuRows: [
      {count: 3, height: 4},
      {count: 2, height: 3},
    ],
    reservations: 0,
  };
  const backlist = (books: readonly Product[]): Product[] =>
    [...books, ...GOODS.slice(1, 3)].map(product => ({...product, stock: 60}));
  return [
    {
      ...WINTER_FAIR,
      ...tradingToday(now),
      seed: 'winter',
      locale,
      products: [...BOOKS, ...GOODS, ...EXTRAS],
      menuRows: [
        {count: 2, height: 2},
        {count: 4, height: 2.2},
        {count: 3, height: 1},
      ],
      sales: 64,
      reservations: 8,
    },
    {
      ...AUTUMN_FAIR,
      ...tradingDaysAgo(now, 48),
      ...past,
      seed: 'autumn',
      products: backlist(BOOKS.slice(3, 6)),
      sales: 78,
    },
    {
      ...SUMMER_FAIR,
      ...tradingDaysAgo(now, 147),
      ...past,
      seed: 'summer',
      products: backlist(BOOKS.slice(2, 5)),
      sales: 121,
    },
  ];
}

/** One well-stocked booth of a given size, for measuring. */
export function sizedPlan(
  {items, sales, reservations, seed}: BoothSize,
  locale: Locale,
  now: Moment,
): BoothPlan {
  const range = [...BOOKS, ...GOODS];
  const demand =
    Math.ceil((2 * (sales + reservations)) / items / 1_000) * 1_000;
  const products = Array.from({length: items}, (_, index): Product => {
    const product = range[index % range.length]!;
    const volume = Math.floor(index / range.length) + 1;
    return {
      ...product,
      name: {
        en: `${product.name.en} ${volume}`,
        ja: `${product.name.ja} ${volume}`,
      },
      volume,
      stock: Math.min(MAX_STOCK, demand + SPARE_STOCK),
      kept: SPARE_STOCK / 2,
      popularity: 1,
    };
  });
  return {
    ...WINTER_FAIR,
    ...tradingToday(now),
    seed: [seed, items, sales, reservations].join(),
    locale,
    products,
    menuRows: chunk(products.slice(0, MOST_ON_MENU), MENU_COLUMNS).map(row => ({
      count: row.length,
      height: 1,
    })),
    sales,
    reservations,
  };
}

/** The records of a sized booth, without pictures. The same arguments give the same records. */
export function generateBooth({
  locale = 'en',
  now = deviceClock(),
  ...size
}: Partial<BoothSize & {locale: Locale; now: Moment}> = {}): EventRecords {
  return generateEvent(sizedPlan({...USUAL_SIZE, ...size}, locale, now));
}
