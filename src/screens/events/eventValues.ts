import type {StockCarry} from '../../domain/eventCopy';
import type {Day} from '../../types/records';

/** The event form, just as it was filled in. */
export interface EventValues {
  name: string;
  date: Day;
  venue: string;
  boothLabel: string;
  /** The event to copy items from. */
  sourceId: string | null;
  carry: StockCarry;
}
