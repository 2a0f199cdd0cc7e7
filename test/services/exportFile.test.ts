import fc from 'fast-check';
import {StorageFull} from '../../src/domain/errors';
import {writeExport} from '../../src/services/export/writeExport';
import {fileName} from '../../src/utils/fileName';
import {itemDraft} from '../support/builders';
import {exportingBooth} from '../support/exportingBooth';
import {columnSum, readWorkbook} from '../support/spreadsheets';

function fakeSharing() {
  const file = {append: jest.fn(), share: jest.fn()};
  return {
    file,
    createFile: jest.fn(async () => file),
    shareDatabase: jest.fn(),
  };
}

describe('writeExport', () => {
  test.each([
    ['csv', 'text/csv'],
    [
      'xlsx',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
  ] as const)('names a %s file after the event', async (format, type) => {
    const booth = await exportingBooth([], {name: '冬の創作市 12'});
    const sharing = fakeSharing();
    await writeExport({...booth, sharing}, booth.eventId, format);

    expect(sharing.createFile.mock.calls).toEqual([
      [`冬の創作市 12_2027-01-10.${format}`, type],
    ]);
  });

  test('sales that land meanwhile are in none of the sheets', async () => {
    const booth = await exportingBooth([itemDraft('book', {initialStock: 99})]);
    await booth.sell({book: 1});
    const sharing = fakeSharing();
    await writeExport({...booth, sharing}, booth.eventId, 'xlsx', () =>
      booth.sell({book: 1}),
    );

    const workbook = await readWorkbook(sharing.file.append.mock.calls[0][0]);
    expect((await booth.totals()).revenue).toBeGreaterThan(500);
    expect(columnSum(workbook['By item'], 'Revenue')).toBe(500);
    expect(columnSum(workbook['Sale lines'], 'Line total')).toBe(500);
    expect(columnSum(workbook['By hour'], 'Revenue')).toBe(500);
  });

  test('a failed write is passed on, and not retried', async () => {
    const booth = await exportingBooth([]);
    const sharing = fakeSharing();
    sharing.file.append.mockRejectedValue(new StorageFull());

    await expect(
      writeExport({...booth, sharing}, booth.eventId, 'csv'),
    ).rejects.toThrow(StorageFull);
    expect(sharing.file.append).toHaveBeenCalledTimes(1);
  });
});

describe('fileName', () => {
  const family = '👨‍👩‍👧‍👦';

  test.each([
    ['a/b\\c: #1 100%?', 'a b c 1 100'],
    ['../../secret', 'secret'],
    ['.hidden.', 'hidden'],
    ['one\r\ntwo\u0000\u202e', 'one two'],
    ['𠮷野家🍜', '𠮷野家🍜'],
    ['///', 'Kanbai'],
    ['星'.repeat(200), '星'.repeat(66)],
    ['が'.repeat(200), 'が'.repeat(33)],
    [`a${family.repeat(20)}`, `a${family.repeat(7)}`],
  ])('%j', (title, expected) => {
    expect(fileName(title, '2027-01-10', 'csv')).toBe(
      `${expected}_2027-01-10.csv`,
    );
  });

  test('any title gives a valid name within 255 bytes', () => {
    const unit = fc.oneof(
      fc.string({unit: 'binary', maxLength: 1}),
      fc.constantFrom(...'/\\#%:. がぱ🍜', '\ud83c', '\udf5c'),
    );
    fc.assert(
      fc.property(fc.string({unit, maxLength: 200, size: 'max'}), title => {
        const name = fileName(title, '2027-01-10', 'xlsx');
        expect(name).toMatch(/^(?![. ])[^/\\:*?"<>|#%]+_2027-01-10\.xlsx$/);
        expect(decodeURIComponent(encodeURIComponent(name))).toBe(name);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(
          255,
        );
      }),
    );
  });
});
