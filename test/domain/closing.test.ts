import {
  differenceOf,
  itemsToCount,
  parsePileCount,
  readPiles,
  subtotalOf,
} from '../../src/domain/closing';
import {indexById} from '../../src/utils/collections';
import {linesOf, storedItem} from '../support/builders';

test('typed counts become piles, from the largest note down, without the empty ones', () => {
  expect(readPiles(['1', '', '0', '１２枚', ' 3 '])).toEqual([
    {value: 10_000, count: 1},
    {value: 1_000, count: 12},
    {value: 500, count: 3},
  ]);
});

test('a box counted as empty differs from one not yet counted', () => {
  expect(readPiles(['0', ''])).toEqual([]);
  expect(readPiles(['', ' '])).toBeNull();
});

test.each([
  ['1.5', 'notWhole'],
  ['-1', 'negative'],
  ['ten', 'notANumber'],
  ['10000', 'tooLarge'],
])(
  'a count of %s is refused as %s, and leaves no partial sum',
  (typed, code) => {
    expect(() => parsePileCount(typed)).toThrow(code);
    expect(readPiles(['1', typed])).toBeNull();
    expect(subtotalOf(500, typed)).toBe(0);
  },
);

test('a subtotal is the count times the coin', () => {
  expect(subtotalOf(500, '１２')).toBe(6_000);
});

test('the difference is negative when the box is short', () => {
  const piles = [{value: 1_000, count: 10}];
  expect(differenceOf({piles, expected: 10_500})).toBe(-500);
  expect(differenceOf({piles, expected: 9_900})).toBe(100);
});

test('sets are not counted, and hidden items only while copies remain', () => {
  const items = [
    {...storedItem('soldOut'), initialStock: 0},
    {...storedItem('set'), parts: linesOf({soldOut: 1})},
    {...storedItem('putAway'), initialStock: 2, hidden: true},
    {...storedItem('gone'), initialStock: 0, hidden: true},
  ];
  expect(itemsToCount(items, indexById(items)).map(item => item.id)).toEqual([
    'soldOut',
    'putAway',
  ]);
});
