import fc from 'fast-check';
import {generateBooth} from '../../dev/demo/booths';
import {auditEvent} from '../../src/domain/audit';
import {sumTotals} from '../../src/domain/totals';
import {itemDraft} from '../support/builders';
import {exportingBooth} from '../support/exportingBooth';
import {column, columnSum, readCsv} from '../support/spreadsheets';

const HEADER =
  '\ufeffdate-time,sale id,item,unit price,qty,line total,status\r\n';

test('has one BOM, the seven columns and a CRLF row per line, oldest first', async () => {
  const booth = await exportingBooth([
    itemDraft('book', {name: '星降る街の喫茶店', price: 1_200}),
    itemDraft('paper', {name: 'A,"B"', price: 0}),
  ]);
  const first = await booth.sell({book: 2, paper: 1});
  booth.clock.set('2027-01-10 09:00:00');
  const second = await booth.sell({book: 1});
  await booth.store.voidSale(second.id);

  expect(await booth.csvText()).toBe(
    HEADER +
      `2027-01-10 10:05:09,${first.id},星降る街の喫茶店,1200,2,2400,completed\r\n` +
      `2027-01-10 10:05:09,${first.id},"A,""B""",0,1,0,completed\r\n` +
      `2027-01-10 09:00:00,${second.id},星降る街の喫茶店,1200,1,0,voided\r\n`,
  );
});

test('an event with no sales gives the header alone', async () => {
  expect(await (await exportingBooth([])).csvText()).toBe(HEADER);
});

test('headings and status follow the language', async () => {
  const booth = await exportingBooth([itemDraft('book')], {locale: 'ja'});
  await booth.sell({book: 1});
  await booth.store.voidSale((await booth.sell({book: 1})).id);

  expect(await booth.csvText()).toMatch(
    /^\ufeff日時,会計ID,頒布物,単価,数量,小計,状態\r\n/,
  );
  expect(column(await booth.csv(), '状態')).toEqual(['完了', '取り消し']);
});

test('a line keeps the name and price that it was sold at', async () => {
  const booth = await exportingBooth([itemDraft('book', {name: 'Draft'})]);
  await booth.sell({book: 1});
  await booth.edit('book', {name: 'Final', price: 700});
  await booth.sell({book: 1});

  expect(await booth.csv()).toMatchObject([
    {item: 'Draft', 'unit price': '500'},
    {item: 'Final', 'unit price': '700'},
  ]);
});

test('a prepayment counts once, through a change and its hand-over', async () => {
  const booth = await exportingBooth([itemDraft('book')]);
  await booth.prepay('aoi', {book: 2}, 1_000);
  await booth.prepay('aoi', {book: 3}, 500);
  await booth.handOver('aoi');

  const rows = await booth.csv();
  expect(column(rows, 'status')).toEqual(['voided', 'completed']);
  expect(columnSum(rows, 'line total')).toBe(1_500);
});

test('each sale reads as the clock did where it was made', async () => {
  const booth = await exportingBooth([itemDraft('book')]);
  const clocks = [
    ['2027-01-10 08:30:00', 540],
    ['2027-01-09 15:30:01', -480],
    ['2027-01-09 15:30:59', -480],
    ['2027-01-09 15:31:00', -480],
    ['2027-01-10 23:59:59', 345],
  ] as const;
  for (const [time, utcOffset] of clocks) {
    booth.clock.set(time, utcOffset);
    await booth.sell({book: 1});
  }
  expect(column(await booth.csv(), 'date-time')).toEqual(
    clocks.map(([time]) => time),
  );
});

describe('names', () => {
  async function nameReader() {
    const booth = await exportingBooth([itemDraft('book')]);
    const sale = await booth.sell({book: 1});
    return async (itemName: string) => {
      const lines = sale.lines.map(line => ({...line, itemName}));
      const csv = await booth.exporter.buildCsv([{...sale, lines}]);
      return column(readCsv(csv), 'item');
    };
  }

  test.each(['0012', '𠮷野家🍜', '<a>&', 'a\r\nb', 'a\nb', 'a\u0007b', '1=1'])(
    '%j is unchanged',
    async name => expect(await (await nameReader())(name)).toEqual([name]),
  );

  test.each(['=1+1', '+81', '-5', '@home', '\tx', '\rx', '=1+1\n+2'])(
    '%j cannot run as a formula',
    async name =>
      expect(await (await nameReader())(name)).toEqual([`'${name}`]),
  );

  test('any text stays in its own cell', async () => {
    const readBack = await nameReader();
    const unit = fc.constantFrom(...',"\'\r\n \\;あ\ufeff🍜');
    await fc.assert(
      fc.asyncProperty(fc.string({unit}), async text => {
        expect(await readBack(`x${text}`)).toEqual([`x${text}`]);
      }),
    );
  });
});

test('a long export reports progress, and loses no row between batches', async () => {
  const {sales, hours} = auditEvent(generateBooth({sales: 12_000}));
  const {exporter} = await exportingBooth([]);
  const steps: number[] = [];
  const rows = readCsv(
    await exporter.buildCsv(sales, done => steps.push(done)),
  );

  expect(column(rows, 'sale id')).toEqual(
    sales.flatMap(sale => sale.lines.map(() => sale.id)),
  );
  expect(columnSum(rows, 'line total')).toBe(sumTotals(hours).revenue);
  expect(steps.length).toBeGreaterThan(2);
  expect(steps.at(-1)).toBe(1);
});
