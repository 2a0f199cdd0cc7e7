import {optionalText, requiredText, searchKey} from '../../src/domain/input';
import {
  BLANK_ITEM,
  parsePrice,
  parseStartingStock,
  readItem,
} from '../../src/domain/itemForm';
import {MAX_NOTE_LENGTH} from '../../src/domain/limits';
import {parseCopies} from '../../src/domain/stockEntry';
import {problemWith} from '../support/refusals';

test.each([
  ['500', 500],
  ['５００', 500],
  ['¥500', 500],
  ['￥５００', 500],
  ['500円', 500],
  [' 500 ', 500],
  ['1,500', 1500],
  ['１、５００', 1500],
  ['0', 0],
  ['999,999', 999_999],
])('“%s” is a price of %d', (typed, price) => {
  expect(parsePrice(typed)).toBe(price);
});

test.each([
  ['500.5', 'notWhole'],
  ['-1', 'negative'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['¥', 'notANumber'],
  ['1,50', 'misplacedComma'],
  ['', 'required'],
  ['1000000', 'tooLarge'],
])('“%s” is refused as %s', (typed, code) => {
  expect(problemWith(() => parsePrice(typed))?.code).toBe(code);
});

test('starting stock runs from blank to 99,999', () => {
  expect([' ', '30部', '99,999'].map(parseStartingStock)).toEqual([
    0, 30, 99_999,
  ]);
  expect(problemWith(() => parseStartingStock('100000'))).toEqual({
    code: 'tooLarge',
    max: 99_999,
  });
});

test('0 is a count but no adjustment', () => {
  expect(parseCopies('0', 'count')).toBe(0);
  expect(problemWith(() => parseCopies('0', 'remove'))).toEqual({code: 'zero'});
});

test.each(['a', '𠮷', '🌙'])('names hold 200 of %s and notes 2,000', letter => {
  const note = (length: number) =>
    optionalText(letter.repeat(length), MAX_NOTE_LENGTH);
  expect(requiredText(` ${letter.repeat(200)}\u3000`)).toBe(letter.repeat(200));
  expect(problemWith(() => requiredText(letter.repeat(201)))).toEqual({
    code: 'tooLong',
    max: 200,
  });
  expect(note(2000)).toBe(letter.repeat(2000));
  expect(problemWith(() => note(2001))).toEqual({code: 'tooLong', max: 2000});
});

test('a name of spaces is empty', () => {
  expect(problemWith(() => requiredText(' \u3000'))).toEqual({
    code: 'required',
  });
});

test.each([
  ['あおい', 'アオイ'],
  ['あおい', 'ｱｵｲ'],
  ['rin', 'Ｒ ｉｎ'],
])('%s and %s are one owner', (known, typed) => {
  const item = {...BLANK_ITEM, name: 'Book', price: '500', owner: typed};
  expect(searchKey(typed)).toBe(searchKey(known));
  expect(readItem('book', item, ['Sora', known]).owner).toBe(known);
  expect(readItem('book', item, ['Sora']).owner).toBe(typed);
});
