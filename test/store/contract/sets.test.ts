import {totalsByOwner} from '../../../src/domain/totals';
import {EVENT_ID, itemDraft, linesOf} from '../../support/builders';
import {refusalCode, refusalOf} from '../../support/refusals';
import {onBothStores} from './onBothStores';

const ITEMS = [
  itemDraft('book', {price: 500, initialStock: 5}),
  itemDraft('stand', {price: 1_000, initialStock: 2, owner: 'Aoi'}),
  itemDraft('set', {price: 1_300, parts: linesOf({book: 1, stand: 1})}),
];

onBothStores(open => {
  test('five books and two stands make two sets, or one beside four books', async () => {
    const {sell, ledger} = await open(ITEMS);
    expect(await ledger('set')).toMatchObject({available: 2});
    expect(await refusalOf(sell({set: 3}))).toMatchObject({
      itemId: 'set',
      count: 2,
    });
    expect(await refusalOf(sell({book: 4, set: 2}))).toMatchObject({
      itemId: 'set',
      count: 1,
    });
    expect(await refusalOf(sell({set: 2, book: 4}))).toMatchObject({
      itemId: 'book',
      count: 3,
    });
    await sell({book: 4, set: 1});
    expect(await ledger('set')).toMatchObject({sold: 1, available: 0});
  });

  test('the revenue is the set’s and its owner’s, and the parts count as sold in sets', async () => {
    const {sell, snapshot} = await open(ITEMS);
    expect((await sell({set: 1, stand: 1})).lines).toHaveLength(2);
    const {items} = await snapshot();
    expect(items.map(item => item.tally)).toMatchObject([
      {soldAlone: 0, soldInSets: 1, revenue: 0},
      {soldAlone: 1, soldInSets: 1, revenue: 1_000},
      {soldAlone: 1, soldInSets: 0, revenue: 1_300},
    ]);
    expect(totalsByOwner(items)).toEqual([
      {owner: null, units: 1, revenue: 1_300},
      {owner: 'Aoi', units: 1, revenue: 1_000},
    ]);
  });

  test('a void returns each part in its quantity', async () => {
    const {store, sell, edit, ledger} = await open(ITEMS);
    await edit('set', {parts: linesOf({book: 2, stand: 1})});
    const {id} = await sell({set: 2});
    expect(await ledger('book')).toMatchObject({left: 1});
    await store.voidSale(id);
    expect(await ledger('book')).toMatchObject({left: 5});
    expect(await ledger('stand')).toMatchObject({left: 2});
  });

  test('a reserved set holds its parts', async () => {
    const {sell, reserve, prepay, handOver, ledger} = await open(ITEMS);
    await reserve('rin', {set: 1});
    await prepay('aoi', {set: 1}, 1_300);
    expect(await ledger('stand')).toMatchObject({
      left: 1,
      reserved: 2,
      available: 0,
      inHand: 2,
    });
    expect(await refusalOf(sell({stand: 1}))).toMatchObject({
      count: 0,
      reserved: 1,
    });
    await handOver('rin');
    await handOver('aoi');
    expect(await ledger('stand')).toMatchObject({
      sold: 2,
      reserved: 0,
      inHand: 0,
    });
  });

  test.each(['sale', 'reservation'])(
    'a %s fixes the parts but not the price',
    async kind => {
      const {sell, reserve, edit, item} = await open(ITEMS);
      await (kind === 'sale' ? sell({set: 1}) : reserve('rin', {set: 1}));
      expect(
        await refusalCode(edit('set', {parts: linesOf({book: 2, stand: 1})})),
      ).toBe('partsFixed');
      await edit('set', {price: 1_200});
      expect(await item('set')).toMatchObject({
        price: 1_200,
        parts: linesOf({book: 1, stand: 1}),
      });
    },
  );

  test('a set holds no set and has no stock of its own', async () => {
    const {store, edit} = await open(ITEMS);
    const nested = itemDraft('box', {parts: linesOf({set: 1})});
    expect(await refusalCode(store.saveItems(EVENT_ID, [nested]))).toBe(
      'setInSet',
    );
    expect(
      await refusalCode(
        edit('book', {initialStock: 0, parts: linesOf({stand: 1})}),
      ),
    ).toBe('partsFixed');
    expect(await refusalCode(store.adjustStock('set', 1, 'Restock'))).toBe(
      'setHasNoStock',
    );
    expect(await refusalCode(edit('set', {initialStock: 1}))).toBe(
      'setHasNoStock',
    );
  });

  test('a part cannot be deleted, and hidden it still sells inside its set', async () => {
    const {store, sell, ledger} = await open(ITEMS);
    expect(await refusalOf(store.deleteItem('stand'))).toEqual({
      code: 'partOfSet',
      name: 'set',
    });
    await store.setItemHidden('stand', true);
    await sell({set: 1});
    expect(await ledger('stand')).toMatchObject({left: 1});
  });

  test('deleting an unused set frees its parts', async () => {
    const {store, catalog} = await open(ITEMS);
    await store.deleteItem('set');
    await store.deleteItem('stand');
    expect([...(await catalog()).keys()]).toEqual(['book']);
  });
});
