import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {strFromU8, unzipSync} from 'fflate';
import {mapValues} from '../../src/utils/collections';
import {itemDraft} from '../support/builders';
import {momentAt} from '../support/clock';
import {exportingBooth} from '../support/exportingBooth';
import {AWKWARD_NAMES, column, readWorkbook} from '../support/spreadsheets';

const SALE_LINES = 'xl/worksheets/sheet3.xml';

async function boothSelling(...names: string[]) {
  const booth = await exportingBooth(
    names.map((name, index) => itemDraft(`item${index}`, {name})),
  );
  for (const index of names.keys()) {
    await booth.sell({[`item${index}`]: 1});
  }
  return booth;
}

function partsOf(bytes: Uint8Array) {
  return mapValues(unzipSync(bytes), part => strFromU8(part));
}

/** The sale lines sheet, with each cell's style looked up. */
function lookOf(bytes: Uint8Array) {
  const parts = partsOf(bytes);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  const {cellXfs, numFmts, fonts} = parser.parse(
    parts['xl/styles.xml']!,
  ).styleSheet;
  const {sheetViews, cols, sheetData} = parser.parse(
    parts[SALE_LINES]!,
  ).worksheet;
  const styleOf = ({s = 0}) => {
    const {numFmtId, fontId = 0, alignment} = cellXfs.xf[s];
    return {
      format: numFmts.numFmt.find(
        (entry: {numFmtId: string}) => entry.numFmtId === numFmtId,
      )?.formatCode,
      bold: 'b' in fonts.font[fontId],
      wraps: alignment?.wrapText === '1',
    };
  };
  return {
    pane: sheetViews.sheetView.pane,
    widths: cols.col.map(({width = 0}) => Number(width)),
    headings: sheetData.row[0].c.map(styleOf),
    firstRow: sheetData.row[1].c.map(styleOf),
  };
}

test('every name is a string cell, unchanged', async () => {
  const booth = await boothSelling(...AWKWARD_NAMES);
  const workbook = await booth.workbook();

  expect(column(workbook['By item'], 'Item')).toEqual(AWKWARD_NAMES);
  expect(column(workbook['Sale lines'], 'Item')).toEqual(AWKWARD_NAMES);
  expect(partsOf(await booth.workbookBytes())[SALE_LINES]).not.toContain('<f>');
});

test('control characters, which XML cannot hold, are left out', async () => {
  const booth = await boothSelling('bell\u0007 and\u0000 \u001b]]>');

  expect(column((await booth.workbook())['Sale lines'], 'Item')).toEqual([
    'bell and ]]>',
  ]);
  for (const xml of Object.values(partsOf(await booth.workbookBytes()))) {
    expect(XMLValidator.validate(xml)).toBe(true);
  }
});

test('the last instant of a day is not rounded into the next', async () => {
  const booth = await boothSelling('book');
  const snapshot = await booth.snapshot();
  const {instant, utcOffset} = momentAt('2027-01-10 23:59:59');
  const at = {instant: instant + 999, utcOffset};
  const sales = snapshot.sales.map(sale => ({...sale, at}));
  const workbook = await readWorkbook(
    await booth.exporter.buildWorkbook({...snapshot, sales}),
  );

  expect(column(workbook['Sale lines'], 'Date-time')).toEqual([
    {date: '2027-01-10 23:59:59'},
  ]);
  expect(await booth.exporter.buildCsv(sales)).toContain('2027-01-10 23:59:59');
});

test('headings are bold and frozen, and dates and yen have their formats', async () => {
  const look = lookOf(await (await boothSelling('book')).workbookBytes());

  expect(look.pane).toMatchObject({state: 'frozen', ySplit: '1'});
  expect(look.headings).toMatchObject(Array(7).fill({bold: true}));
  expect(look.firstRow[0].format).toBe('yyyy-mm-dd hh:mm:ss');
  expect(look.firstRow[5].format).toMatch(/^"¥"#,##0/);
});

test('a column fits its longest name, and a very long one wraps', async () => {
  const [fitted, wrapped] = await Promise.all(
    [20, 200].map(async length =>
      lookOf(await (await boothSelling('星'.repeat(length))).workbookBytes()),
    ),
  );

  expect(fitted!.widths[0]).toBeGreaterThan('2027-01-10 10:05:09'.length);
  expect([fitted!.widths[2], fitted!.firstRow[2].wraps]).toEqual([42, false]);
  expect([wrapped!.widths[2], wrapped!.firstRow[2].wraps]).toEqual([62, true]);
});
