// Sells into a database file until it is killed: seller.ts <file> <number of the first sale>
import {writeSync} from 'node:fs';
import {createSqliteStore} from '../../src/services/sqlite/createSqliteStore';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {connectToSqlite} from '../support/nodeConnection';

const STDOUT = 1;
const say = (line: string) => writeSync(STDOUT, `${line}\n`);

async function sellForever(file: string, first: number) {
  const store = createSqliteStore(connectToSqlite(file));
  say('opening');
  const booth = await setUpBooth(store, [
    itemDraft('book', {price: 700, initialStock: 99_999}),
    itemDraft('badge', {price: 150, initialStock: 99_999}),
  ]);
  for (let number = first; ; number++) {
    const cart = await booth.cart({book: 1, badge: 2}, `sale ${number}`);
    await store.saveCart(cart);
    await store.createSale(cart, 1_000);
    say('saved');
  }
}

sellForever(process.argv[2]!, Number(process.argv[3]));
