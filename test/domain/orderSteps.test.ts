import {stepExtras, stepLines} from '../../src/domain/orderSteps';
import {
  catalogOf,
  linesOf,
  storedItem,
  storedReservation,
} from '../support/builders';

const oneMore = {itemId: 'book', delta: 1} as const;

test('a step adds a line, keeps an item on one line, and removes it at zero', () => {
  const stock = catalogOf(storedItem('book'));
  const one = stepLines([], oneMore, stock);
  expect(one).toEqual(linesOf({book: 1}));
  expect(stepLines(one, oneMore, stock)).toEqual(linesOf({book: 2}));
  expect(stepLines(one, {itemId: 'book', delta: -1}, stock)).toEqual([]);
});

test('extras can’t take reserved copies, not even the customer’s own', () => {
  const catalog = catalogOf(storedItem('book', {tally: {reservedUnpaid: 4}}));
  const reservation = storedReservation('Aoi', {book: 4});
  const extras = stepExtras(reservation, [], oneMore, catalog);
  expect(() => stepExtras(reservation, extras, oneMore, catalog)).toThrow(
    'onlyLeft',
  );
});

test.each([
  ['quantityLimit', {price: 1}, 999],
  ['totalLimit', {price: 999_999}, 10],
])('%s counts the reservation too, unless it is paid', (code, fields, qty) => {
  const catalog = catalogOf(
    storedItem('book', {...fields, initialStock: 5000}),
  );
  const add = (prepaid: boolean) =>
    stepExtras(
      storedReservation('Aoi', {book: qty}, {prepaid}),
      [],
      oneMore,
      catalog,
    );
  expect(() => add(false)).toThrow(code);
  expect(add(true)).toEqual(linesOf({book: 1}));
});
