import type {Category, Moment} from '../../src/types/records';
import type {Locale} from '../../src/types/settings';

export type Words = Record<Locale, string>;

export type CoverArt =
  'cafe' | 'lighthouse' | 'harbour' | 'forest' | 'hills' | 'train';
export type GoodsArt =
  'stand' | 'postcard' | 'badge' | 'stickers' | 'tote' | 'paper';

export interface Product {
  name: Words;
  art: CoverArt | GoodsArt;
  price: number;
  category: Category | null;
  stock: number;
  /** Copies that nobody buys or reserves. */
  kept: number;
  /** How many times as often it is asked for as the least popular product. */
  popularity: number;
  /** For a set: one each of these products. */
  contains?: readonly Product['art'][];
  /** Tells apart products that share their artwork. */
  volume?: number;
}

export interface MenuRow {
  count: number;
  /** Relative to the other rows. */
  height: number;
}

/** All that the generator needs to know about one event. */
export interface BoothPlan {
  seed: string;
  locale: Locale;
  name: Words;
  venue: Words;
  boothLabel: Words;
  opensAt: Moment;
  tradingMs: number;
  products: readonly Product[];
  /** Filled with the first products. The rest stay off the menu image. */
  menuRows: readonly MenuRow[];
  /** Voided sales and those of reservations included. */
  sales: number;
  reservations: number;
}
