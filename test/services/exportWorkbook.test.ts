import {generateBooth} from '../../dev/demo/booths';
import {auditEvent} from '../../src/domain/audit';
import {sumTotals} from '../../src/domain/totals';
import {itemDraft, linesOf} from '../support/builders';
import {exportingBooth} from '../support/exportingBooth';
import {column, columnSum, readWorkbook} from '../support/spreadsheets';

const at = (time: string, day = '2027-01-10') => ({date: `${day} ${time}`});

test('an event with nothing in it gives the six usual sheets', async () => {
  const workbook = await (await exportingBooth([])).workbook();
  expect(workbook).toEqual({
    Summary: expect.arrayContaining([{Summary: 'Revenue', Value: 0}]),
    'By item': [],
    'Sale lines': [],
    'By hour': [],
    Reservations: [],
    'Stock adjustments': [],
  });
});

test('sheets and headings follow the language', async () => {
  const booth = await exportingBooth([itemDraft('book')], {locale: 'ja'});
  await booth.sell({book: 2});
  expect(await booth.workbook()).toMatchObject({
    頒布物別: [{搬入数: 5, 頒布数: 2, 売上: 1_000, 残り: 3}],
    会計明細: [{小計: 1_000, 状態: '完了'}],
  });
});

describe('a day with a void, a price change, a rename and a free item', () => {
  async function workbookOfDay() {
    const booth = await exportingBooth(
      [
        itemDraft('book', {name: 'Draft', initialStock: 12}),
        itemDraft('paper', {price: 0, initialStock: 2}),
      ],
      {venue: 'East Hall'},
    );
    booth.clock.set('2027-01-10 08:30:00');
    await booth.sell({book: 2, paper: 1});
    await booth.prepay('aoi', {book: 2}, 1_000);
    await booth.reserve('rin', {book: 3});
    await booth.store.adjustStock('book', -1, 'Sample copy');
    await booth.edit('book', {name: 'Final', price: 700});
    booth.clock.set('2027-01-10 10:15:07');
    await booth.sell({book: 1, paper: 1});
    await booth.store.voidSale((await booth.sell({book: 3})).id);
    booth.clock.set('2027-01-11 20:00:00', -480);
    return booth.workbook();
  }

  test('the summary', async () => {
    const {Summary} = await workbookOfDay();
    expect(Summary!.map(Object.values)).toEqual([
      ['Event', 'Winter market'],
      ['Date', at('00:00:00')],
      ['Venue', 'East Hall'],
      ['Revenue', 2_700],
      ['Sales', 3],
      ['Units', 7],
      ['Voided sales', 1],
      ['Waiting reservations', 2],
      ['Exported at', at('20:00:00', '2027-01-11')],
    ]);
  });

  test('items add up the prices charged, under the current name', async () => {
    const [book, paper] = (await workbookOfDay())['By item']!;
    expect(book).toEqual({
      Item: 'Final',
      'Current price': 700,
      Revenue: 2_700,
      'Starting stock': 12,
      Adjusted: -1,
      Sold: 5,
      Left: 6,
      Reserved: 5,
      'Reserved, paid': 2,
      Available: 3,
      'In hand': 8,
      'Sold out at': null,
    });
    expect(paper).toMatchObject({
      Revenue: 0,
      Sold: 2,
      'Sold out at': at('10:15:07'),
    });
  });

  test('sale lines keep their name, price and Tokyo time', async () => {
    const id = expect.any(String);
    expect((await workbookOfDay())['Sale lines']!.map(Object.values)).toEqual([
      [at('08:30:00'), id, 'Draft', 500, 2, 1_000, 'completed', null],
      [at('08:30:00'), id, 'paper', 0, 1, 0, 'completed', null],
      [at('08:30:00'), id, 'Draft', 500, 2, 1_000, 'completed', 'aoi'],
      [at('10:15:07'), id, 'Final', 700, 1, 700, 'completed', null],
      [at('10:15:07'), id, 'paper', 0, 1, 0, 'completed', null],
      [at('10:15:07'), id, 'Final', 700, 3, 0, 'voided', null],
    ]);
  });

  test('hours include the quiet one', async () => {
    expect((await workbookOfDay())['By hour']).toEqual([
      {Date: at('00:00:00'), Hour: 8, Sales: 2, Units: 5, Revenue: 2_000},
      {Date: at('00:00:00'), Hour: 9, Sales: 0, Units: 0, Revenue: 0},
      {Date: at('00:00:00'), Hour: 10, Sales: 1, Units: 2, Revenue: 700},
    ]);
  });

  test('stock adjustments', async () => {
    expect((await workbookOfDay())['Stock adjustments']).toEqual([
      {
        'Date-time': at('08:30:00'),
        Item: 'Final',
        Adjustment: -1,
        Reason: 'Sample copy',
      },
    ]);
  });
});

test('reservations show what was paid then, and what is due now', async () => {
  const booth = await exportingBooth([
    itemDraft('book', {initialStock: 20}),
    itemDraft('card', {price: 100}),
  ]);
  await booth.prepay('aoi', {book: 1, card: 2}, 700);
  await booth.reserve('rin', {book: 2});
  await booth.reserve('sora', {book: 1});
  await booth.reserve('mikan', {book: 1});
  await booth.store.cancelReservation('mikan');
  booth.clock.set('2027-01-10 11:24:00');
  await booth.handOver('sora', {book: 2});
  await booth.edit('book', {price: 700});

  expect((await booth.workbook()).Reservations).toMatchObject([
    {'No.': 1, Customer: 'aoi', 'Paid in advance': 'yes', Paid: 500, Due: 0},
    {'No.': 1, Item: 'card', Qty: 2, Paid: 200, Due: 0},
    {'No.': 2, Status: 'waiting', 'Paid in advance': null, Paid: 0, Due: 1_400},
    {
      Status: 'handed over',
      'Handed over at': at('11:24:00'),
      Paid: 500,
      Due: 0,
    },
    {Status: 'cancelled', 'Reserved at': at('10:05:09'), Paid: 0, Due: 0},
  ]);
});

test('the same hour of two days is never added up', async () => {
  const booth = await exportingBooth([itemDraft('book')]);
  await booth.sell({book: 1});
  booth.clock.set('2027-01-11 10:30:00');
  await booth.sell({book: 2});

  const days = [
    {Date: at('00:00:00'), Revenue: 500},
    {Date: at('00:00:00', '2027-01-11'), Revenue: 1_000},
  ];
  expect(await booth.workbook()).toMatchObject({
    'By hour': days,
    'By day': days,
  });
});

test('a set has the revenue, and its parts show how they sold', async () => {
  const booth = await exportingBooth([
    itemDraft('book'),
    itemDraft('stand', {owner: 'Rin'}),
    itemDraft('set', {price: 900, parts: linesOf({book: 1, stand: 2})}),
  ]);
  await booth.sell({set: 1, stand: 1});
  await booth.store.setItemHidden('stand', true);

  const workbook = await booth.workbook();
  expect(workbook['By item']).toMatchObject([
    {Sold: 1, 'Sold alone': 0, 'Sold in sets': 1, Revenue: 0, Hidden: null},
    {Sold: 3, 'Sold alone': 1, 'Sold in sets': 2, Revenue: 500, Hidden: 'yes'},
    {
      Sold: 1,
      Revenue: 900,
      Left: 1,
      'Starting stock': null,
      'Set contents': 'book ×1, stand ×2',
    },
  ]);
  expect(column(workbook['Sale lines'], 'Sold for')).toEqual([null, 'Rin']);
  expect(workbook['By owner']).toEqual([
    {'Sold for': 'Our booth', Units: 1, Revenue: 900},
    {'Sold for': 'Rin', Units: 1, Revenue: 500},
  ]);
});

test('cash counts show the difference and each pile', async () => {
  const booth = await exportingBooth([itemDraft('book')]);
  await booth.store.startFloat(booth.eventId, 5_000);
  await booth.sell({book: 3});
  await booth.store.saveCashCount(booth.eventId, [
    {value: 1_000, count: 6},
    {value: 100, count: 4},
  ]);

  expect((await booth.workbook())['Cash counts']).toMatchObject([
    {
      'Change float': 5_000,
      Expected: 6_500,
      Counted: 6_400,
      Difference: -100,
      '¥1,000': 6,
      '¥500': 0,
      '¥100': 4,
    },
  ]);
});

test('every sheet of a busy booth adds up to the same revenue', async () => {
  const snapshot = auditEvent(generateBooth({sales: 500}));
  const {exporter} = await exportingBooth([]);
  const steps: number[] = [];
  const workbook = await readWorkbook(
    await exporter.buildWorkbook(snapshot, done => steps.push(done)),
  );

  const {revenue} = sumTotals(snapshot.hours);
  expect(columnSum(workbook['Sale lines'], 'Line total')).toBe(revenue);
  for (const sheet of ['By item', 'By hour', 'By day']) {
    expect(columnSum(workbook[sheet], 'Revenue')).toBe(revenue);
  }
  expect(steps).toEqual([...steps].sort((a, b) => a - b));
  expect(steps.at(-1)).toBe(1);
});
