import {parse} from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';

// Both readers are other libraries than those that write the files.

/** A row's values by their headings. */
export type SheetRow = Record<string, unknown>;

export const AWKWARD_NAMES = [
  'A,"B"',
  '=1+1',
  '0012',
  '1-2',
  '𠮷野家🍜',
  '<a>&',
  '_x0041_',
  '__proto__',
  'two\nlines',
];

export function readCsv(content: string | Buffer): SheetRow[] {
  return parse(content, {bom: true, columns: true, record_delimiter: '\r\n'});
}

function asShown(value: unknown) {
  if (Object.prototype.toString.call(value) !== '[object Date]') {
    return value;
  }
  const rounded = new Date(Math.round(Number(value) / 1000) * 1000);
  return {date: rounded.toISOString().slice(0, 19).replace('T', ' ')};
}

/** Each sheet's rows, by the sheet's name. A date cell reads `{date: '2027-01-10 10:05:09'}`. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<Record<string, SheetRow[]>> {
  const sheets = await readXlsxFile(Buffer.from(bytes), {trim: false});
  return Object.fromEntries(
    sheets.map(({sheet, data: [headings = [], ...rows]}) => [
      sheet,
      rows.map(row =>
        Object.fromEntries(
          headings.map((heading, index) => [heading, asShown(row[index])]),
        ),
      ),
    ]),
  );
}

export function column(rows: SheetRow[] | undefined, heading: string) {
  return rows!.map(row => row[heading]);
}

export function columnSum(rows: SheetRow[] | undefined, heading: string) {
  return column(rows, heading).reduce<number>(
    (sum, value) => sum + Number(value),
    0,
  );
}
