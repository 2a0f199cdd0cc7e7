import {setUpBooth} from '../../support/booth';
import {EVENT_ID, itemDraft} from '../../support/builders';
import {refusalCode} from '../../support/refusals';
import {onBothStores} from './onBothStores';

onBothStores(open => {
  test('an item keeps every field, and its text stays text', async () => {
    const draft = itemDraft('book', {
      name: `𠮷🎉 '); DROP TABLE items; -- "?" \\`,
      price: 999_999,
      initialStock: 99_999,
      image: 'cover.jpg',
      category: 'new',
      adultOnly: true,
      owner: '0012',
    });
    const {item, sell, store} = await open([draft]);
    expect(await item('book')).toMatchObject(draft);
    const {id} = await sell({book: 1});
    expect((await store.findSale(id))?.lines[0]?.itemName).toBe(draft.name);
  });

  test('a name is trimmed and holds 200 characters', async () => {
    const name = '𠮷'.repeat(200);
    const {item} = await open([
      itemDraft('book', {name: ` ${name}\u3000`, owner: ' '}),
    ]);
    expect(await item('book')).toMatchObject({name, owner: null});
  });

  test.each([
    [{name: ' '}, 'required'],
    [{name: 'a'.repeat(201)}, 'tooLong'],
    [{price: -1}, 'negative'],
    [{price: 500.5}, 'notWhole'],
    [{price: 1_000_000}, 'tooLarge'],
    [{initialStock: -1}, 'negative'],
    [{initialStock: 100_000}, 'tooLarge'],
  ])('one bad item keeps the whole batch out (%#)', async (fields, code) => {
    const {store, catalog} = await open([]);
    const drafts = [itemDraft('good'), itemDraft('bad', fields)];
    expect(await refusalCode(store.saveItems(EVENT_ID, drafts))).toBe(code);
    expect((await catalog()).size).toBe(0);
  });

  test('an edit keeps the place, the figures and the names on past sales', async () => {
    const {store, sell, edit, item} = await open();
    await sell({book: 1});
    await edit('book', {name: 'Second edition', price: 600});
    await sell({book: 1});
    expect(await item('book')).toMatchObject({
      sortOrder: 0,
      tally: {soldAlone: 2, revenue: 1_100},
    });
    expect(
      (await store.listSales(EVENT_ID)).flatMap(sale => sale.lines),
    ).toMatchObject([
      {itemName: 'Second edition', unitPrice: 600},
      {itemName: 'book', unitPrice: 500},
    ]);
  });

  test.each([
    ['a', 'c', 'bcade'],
    ['d', 'a', 'dabce'],
    ['b', 'c', 'acbde'],
    ['b', 'b', 'abcde'],
  ])(
    'moving %s to where %s stands, then adding e, gives %s',
    async (id, target, order) => {
      const {store, catalog} = await open(
        [...'abcd'].map(name => itemDraft(name)),
      );
      await store.moveItem(id, target);
      await store.saveItems(EVENT_ID, [itemDraft('e')]);
      expect([...(await catalog()).keys()].join('')).toBe(order);
    },
  );

  test('more items than fit in one statement are saved and moved', async () => {
    const ids = Array.from({length: 1_001}, (_, index) => `item ${index}`);
    const {store, catalog} = await open(ids.map(id => itemDraft(id)));
    await store.moveItem('item 0', 'item 1000');
    expect([...(await catalog()).keys()]).toEqual([...ids.slice(1), 'item 0']);
  });

  test('deleting an item takes its hotspots and adjustments with it', async () => {
    const {store, snapshot} = await open();
    const spots = ['book', 'badge'].map(id => ({
      id,
      itemId: id,
      x: 0,
      y: 0,
      w: 1,
      h: 1,
    }));
    await store.saveMenu(
      EVENT_ID,
      {name: 'menu.jpg', width: 4, height: 3},
      spots,
    );
    await store.adjustStock('book', 1, 'Restock');
    await store.deleteItem('book');
    expect(await snapshot()).toMatchObject({
      items: [{id: 'badge'}],
      hotspots: [{id: 'badge'}],
      adjustments: [],
    });
  });

  test('even a voided sale or a cancelled reservation rules out deleting', async () => {
    const {store, sell, reserve} = await open();
    expect(await store.hasHistory('book')).toBe(false);
    await store.voidSale((await sell({book: 1})).id);
    await reserve('rin', {badge: 1});
    await store.cancelReservation('rin');
    for (const id of ['book', 'badge']) {
      expect(await store.hasHistory(id)).toBe(true);
      expect(await refusalCode(store.deleteItem(id))).toBe('itemHasHistory');
    }
  });

  test('a hidden item stays on its reservations, is otherwise off sale, and can be shown again', async () => {
    const {store, sell, reserve, handOver, ledger} = await open();
    await reserve('rin', {book: 2});
    await store.setItemHidden('book', true);
    expect(await refusalCode(sell({book: 1}))).toBe('itemHidden');
    expect(await refusalCode(reserve('aoi', {book: 1}))).toBe('itemHidden');
    expect(await refusalCode(handOver('rin', {book: 1}))).toBe('itemHidden');
    await reserve('rin', {book: 1});
    await handOver('rin');
    await store.setItemHidden('book', false);
    await sell({book: 1});
    expect(await ledger('book')).toMatchObject({sold: 2});
  });

  test('another event cannot sell, reserve, overwrite or move beside an item', async () => {
    const {store, cart, snapshot} = await open();
    const other = await setUpBooth(store, [itemDraft('zine')], {id: 'other'});
    const before = await snapshot();
    const codes = await Promise.all(
      [
        store.createSale({...(await cart({book: 1})), eventId: 'other'}, 500),
        other.reserve('rin', {book: 1}),
        store.saveItems('other', [itemDraft('book')]),
        store.moveItem('badge', 'zine'),
      ].map(refusalCode),
    );
    expect(codes).toEqual(Array(4).fill('notFound'));
    expect(await snapshot()).toEqual(before);
  });
});
