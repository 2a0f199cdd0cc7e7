import {followCatalog, needsAgeCheck, withQty} from '../../src/domain/cart';
import {offerOf} from '../../src/domain/offer';
import {catalogOf, linesOf, storedItem} from '../support/builders';
import {problemWith} from '../support/refusals';

const book = storedItem('book');
const stand = storedItem('stand', {initialStock: 2});
const set = storedItem('set', {parts: linesOf({book: 1, stand: 1})});
const catalog = catalogOf(book, stand, set);
const line = (itemId: string, qty: number, unitPrice = 500) => ({
  itemId,
  qty,
  unitPrice,
});

describe('changing a quantity', () => {
  const cart = [line('book', 1), line('stand', 1)];

  test('lines keep their places, a new one goes last and 0 removes one', () => {
    expect(withQty(cart, book, 2, catalog)).toEqual([
      line('book', 2),
      line('stand', 1),
    ]);
    expect(withQty(cart, set, 1, catalog)).toEqual([...cart, line('set', 1)]);
    expect(withQty(cart, book, 0, catalog)).toEqual([line('stand', 1)]);
  });

  test.each([
    [{initialStock: 1}, 2, {code: 'onlyLeft', count: 1, reserved: 0}],
    [
      {tally: {reservedUnpaid: 3}},
      3,
      {code: 'onlyLeft', count: 2, reserved: 3},
    ],
    [{initialStock: 2_000}, 1_000, {code: 'quantityLimit', max: 999}],
    [
      {initialStock: 20, price: 999_999},
      11,
      {code: 'totalLimit', max: 9_999_999},
    ],
  ])('with %j, %d is the first that is refused', (fields, qty, problem) => {
    const item = storedItem('book', fields);
    const attempt = (count: number) =>
      problemWith(() => withQty([], item, count, catalogOf(item)));
    expect(attempt(qty - 1)).toBeNull();
    expect(attempt(qty)).toMatchObject(problem);
  });

  test('a set and its parts draw on the same stock', () => {
    const full = [line('book', 4), line('set', 1)];
    expect(problemWith(() => withQty(full, set, 2, catalog))).toMatchObject({
      name: 'set',
      count: 1,
    });
    expect(problemWith(() => withQty(full, book, 5, catalog))).toMatchObject({
      name: 'book',
      count: 4,
    });
  });

  test('fewer is allowed even while it is still too many', () => {
    expect(withQty([line('book', 9)], book, 8, catalog)).toEqual([
      line('book', 8),
    ]);
  });
});

describe('following the catalog', () => {
  const cart = [line('book', 3)];

  test.each([
    [{}, cart, []],
    [{price: 600}, [line('book', 3, 600)], [{kind: 'repriced', price: 600}]],
    [{initialStock: 2}, [line('book', 2)], [{kind: 'reduced', qty: 2}]],
    [
      {tally: {reservedUnpaid: 4}},
      [line('book', 1)],
      [{kind: 'reduced', qty: 1}],
    ],
    [
      {initialStock: 1, price: 0},
      [line('book', 1, 0)],
      [
        {kind: 'reduced', qty: 1},
        {kind: 'repriced', price: 0},
      ],
    ],
    [{initialStock: 0}, [], [{kind: 'removed'}]],
    [{hidden: true}, [], [{kind: 'removed'}]],
  ])('three books follow %j and say so', (fields, lines, changes) => {
    expect(followCatalog(cart, catalogOf(storedItem('book', fields)))).toEqual({
      lines,
      changes: changes.map(change => ({...change, name: 'book'})),
    });
  });

  test('a deleted item is named as it was', () => {
    expect(followCatalog(cart, catalogOf(stand), catalog)).toEqual({
      lines: [],
      changes: [{kind: 'removed', name: 'book'}],
    });
  });

  test('the earlier line keeps stock that two lines share', () => {
    expect(
      followCatalog([line('book', 4), line('set', 2)], catalog).lines,
    ).toEqual([line('book', 4), line('set', 1)]);
  });

  test('a price rise never leaves a total that cannot be paid', () => {
    const dear = storedItem('book', {price: 999_999, initialStock: 20});
    expect(followCatalog([line('book', 20)], catalogOf(dear)).lines).toEqual([
      line('book', 10, 999_999),
    ]);
  });
});

describe('what a tile offers', () => {
  test.each([
    [{initialStock: 6}, 'plenty', 6],
    [{}, 'low', 5],
    [{tally: {soldAlone: 5}}, 'soldOut', 0],
    [{tally: {soldAlone: 5, reservedPaid: 3}}, 'soldOut', 0],
    [{tally: {soldAlone: 2, reservedUnpaid: 3}}, 'reservedOnly', 0],
  ])('%j reads %s', (fields, level, available) => {
    const item = storedItem('book', fields);
    expect(offerOf(item, [], catalogOf(item))).toMatchObject({
      level,
      available,
    });
  });

  test('two sets, or one with four books in the cart', () => {
    expect(offerOf(set, [], catalog).available).toBe(2);
    expect(offerOf(set, [line('book', 4)], catalog).available).toBe(1);
  });
});

test('an 18+ item calls for an age check, alone or inside a set', () => {
  const marked = catalogOf({...book, adultOnly: true}, stand, set);
  expect(needsAgeCheck(linesOf({stand: 1}), marked)).toBe(false);
  expect(needsAgeCheck(linesOf({stand: 1, book: 1}), marked)).toBe(true);
  expect(needsAgeCheck(linesOf({set: 1}), marked)).toBe(true);
});
