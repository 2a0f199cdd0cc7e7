import type {TFunction} from 'i18next';
import Papa from 'papaparse';
import {revenueOfLine} from '../../domain/salesReport';
import {dateTimeOf} from '../../domain/time';
import type {Moment, Sale} from '../../types/records';
import {inBatches, type OnProgress} from '../../utils/batches';

export type CsvRow = (string | number)[];

const COLUMNS = [
  'dateTime',
  'saleId',
  'item',
  'unitPrice',
  'qty',
  'lineTotal',
  'status',
] as const;
const NEWLINE = '\r\n';
const SALES_PER_BATCH = 5_000;
/** The library's own pattern misses a formula with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Formatting a date is most of a row's cost, and sales in the same minute differ only in their seconds. */
function createDateTimeFormatter(): (moment: Moment) => string {
  let latestMinute = NaN;
  let upToSeconds = '';
  return moment => {
    const seconds = Math.floor(moment.instant / 1_000) + moment.utcOffset * 60;
    const minute = Math.floor(seconds / 60);
    if (minute !== latestMinute) {
      latestMinute = minute;
      upToSeconds = dateTimeOf(moment).slice(0, -2);
    }
    return upToSeconds + String(seconds - minute * 60).padStart(2, '0');
  };
}

export function csvRows(sales: readonly Sale[], t: TFunction): CsvRow[] {
  const statuses = t('exporting.saleStatus', {returnObjects: true});
  const formatDateTime = createDateTimeFormatter();
  const rows: CsvRow[] = [];
  for (const sale of sales) {
    const dateTime = formatDateTime(sale.at);
    for (const line of sale.lines) {
      rows.push([
        dateTime,
        sale.id,
        line.itemName,
        line.unitPrice,
        line.qty,
        revenueOfLine(sale, line),
        statuses[sale.status],
      ]);
    }
  }
  return rows;
}

export function encodeCsv(rows: CsvRow[]): string {
  return Papa.unparse(rows, {newline: NEWLINE, escapeFormulae: FORMULA_START});
}

export async function buildCsv(
  sales: readonly Sale[],
  t: TFunction,
  onProgress?: OnProgress,
): Promise<string> {
  const header = COLUMNS.map(column => t(`exporting.csv.${column}`));
  let csv = Papa.BYTE_ORDER_MARK + encodeCsv([header]) + NEWLINE;
  await inBatches(
    sales,
    SALES_PER_BATCH,
    batch => {
      // Unlike +, join makes one flat string, which frees the many pieces that the library added up.
      csv += [encodeCsv(csvRows(batch, t)), NEWLINE].join('');
    },
    onProgress,
  );
  return csv;
}
