import type {RegisterStore} from '../../../src/services/RegisterStore';
import {createSqliteStore} from '../../../src/services/sqlite/createSqliteStore';
import type {ItemDraft} from '../../../src/types/records';
import type {Clock} from '../../../src/utils/clock';
import {setUpBooth, type TestBooth} from '../../support/booth';
import {itemDraft} from '../../support/builders';
import {createTestClock, type TestClock} from '../../support/clock';
import {createMemoryStore} from '../../support/memoryStore';
import {connectToSqlite} from '../../support/nodeConnection';

const STORES: [string, (clock: Clock) => RegisterStore][] = [
  ['in memory', createMemoryStore],
  ['on SQLite', clock => createSqliteStore(connectToSqlite(), clock)],
];

/** Five of each. */
const USUAL_ITEMS = [
  itemDraft('book', {price: 500}),
  itemDraft('badge', {price: 300}),
];

type OpenBooth = (
  items?: ItemDraft[],
) => Promise<TestBooth & {clock: TestClock}>;

/** `open` gives a new store with one event in it. */
export function onBothStores(defineTests: (open: OpenBooth) => void) {
  describe.each(STORES)('%s', (_, createStore) => {
    defineTests(async (items = USUAL_ITEMS) => {
      const clock = createTestClock();
      return {...(await setUpBooth(createStore(clock.now), items)), clock};
    });
  });
}
