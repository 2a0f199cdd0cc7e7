import {
  afterKey,
  extraAmounts,
  NO_TENDER,
  type Key,
} from '../../src/domain/tender';
import {problemWith} from '../support/refusals';

const typed = (keys: string, start = NO_TENDER) =>
  (keys.split(' ') as Key[]).reduce(afterKey, start).amount;

test.each([
  [300, [500]],
  [700, []],
  [1_300, [1_500, 2_000]],
  [6_000, []],
  [12_300, [12_500, 13_000, 15_000, 20_000]],
  [0, []],
  [500, []],
  [1_500, [2_000]],
  [9_999_100, [9_999_500]],
  [9_999_999, []],
])('a total of %d has the extra buttons %j', (total, amounts) => {
  expect(extraAmounts(total)).toEqual(amounts);
});

test.each([
  ['1 5 00', 1_500],
  ['0 00 7', 7],
  ['1 2 3 back', 12],
  ['1 back back', 0],
  ['9 9 9 9 9 9 9', 9_999_999],
])('the keys %s give %d', (keys, amount) => {
  expect(typed(keys)).toBe(amount);
});

test('the first digit after a quick button starts afresh', () => {
  expect(typed('2 00', {amount: 5_000, typing: false})).toBe(200);
});

test('a key that would pass ¥9,999,999 is refused', () => {
  expect(problemWith(() => typed('1 0 00 00 00'))).toEqual({
    code: 'tooLarge',
    max: 9_999_999,
  });
});
