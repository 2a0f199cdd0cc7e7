import {createStore, type StoreApi} from 'zustand';
import {followCatalog, withQty, type CartChange} from '../domain/cart';
import {found} from '../domain/errors';
import {qtyOf} from '../domain/lines';
import type {SaleStore} from '../services/RegisterStore';
import type {Cart, Catalog, PricedLine, Sale} from '../types/records';
import {coalesce} from '../utils/coalesce';
import {newId} from '../utils/newId';
import type {BoothStore} from './BoothContext';

export interface CartState extends Cart {
  /** Kept until the next item is tapped or other money moves, so that its change stays readable. */
  lastSale: Sale | null;
  /** What changed under the cart and has not been said yet. */
  changes: readonly CartChange[];
}

/** The walk-up cart of one event, and what can be done with it. */
export interface Till {
  state: StoreApi<CartState>;
  /** Runs at once, or after the sale being saved: a tap is never lost or added to a paid cart. */
  whenIdle(edit: () => void): void;
  /** Throws a `Refusal` if the item does not fit. */
  add(itemId: string, delta: number): void;
  clear(): void;
  /** Null if the cart is empty or already being paid for. */
  pay(received: number): Promise<Sale | null>;
  undo(sale: Sale): Promise<void>;
  forgetChanges(): void;
}

export function createTill(
  store: SaleStore,
  booth: BoothStore,
  saved: Cart | null,
): Till {
  const emptyCart = (): Cart => ({
    id: newId(),
    eventId: booth.getState().event.id,
    lines: [],
  });
  const state = createStore<CartState>(() => ({
    ...(saved ?? emptyCart()),
    lastSale: null,
    changes: [],
  }));
  let heldEdits: (() => void)[] | null = null;

  function cart(): Cart {
    const {id, eventId, lines} = state.getState();
    return {id, eventId, lines};
  }

  // If this fails the cart is still on screen, and paying for it reports the cause.
  const persist = coalesce(() => store.saveCart(cart()));

  function follow(lines: readonly PricedLine[], earlier?: Catalog): void {
    const followed = followCatalog(lines, booth.getState().catalog, earlier);
    if (followed.changes.length > 0 || lines !== cart().lines) {
      state.setState(({changes}) => ({
        lines: followed.lines,
        changes: [...changes, ...followed.changes],
      }));
      persist();
    }
  }

  follow(cart().lines);
  booth.subscribe(({catalog, hours}, earlier) => {
    // A sale's own stock change must not shrink the cart that it came from.
    if (!heldEdits && catalog !== earlier.catalog) {
      follow(cart().lines, earlier.catalog);
    }
    if (hours !== earlier.hours && state.getState().lastSale) {
      state.setState({lastSale: null});
    }
  });

  return {
    state,
    whenIdle(edit) {
      if (heldEdits) {
        heldEdits.push(edit);
      } else {
        edit();
      }
    },
    add(itemId, delta) {
      const {catalog} = booth.getState();
      const {lines} = cart();
      const qty = qtyOf(lines, itemId) + delta;
      state.setState({
        lines: withQty(lines, found(catalog.get(itemId)), qty, catalog),
        lastSale: null,
      });
      persist();
    },
    clear() {
      state.setState({lines: []});
      persist();
    },
    async pay(received) {
      if (heldEdits || cart().lines.length === 0) {
        return null;
      }
      const held: (() => void)[] = [];
      heldEdits = held;
      try {
        const sale = await store.createSale(cart(), received);
        state.setState({...emptyCart(), lastSale: sale});
        return sale;
      } finally {
        heldEdits = null;
        follow(cart().lines);
        held.forEach(edit => edit());
      }
    },
    async undo(sale) {
      await store.voidSale(sale.id);
      if (cart().lines.length === 0) {
        follow(sale.lines);
      }
    },
    forgetChanges: () => state.setState({changes: []}),
  };
}
