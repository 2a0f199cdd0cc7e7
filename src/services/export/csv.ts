import type {TFunction} from 'i18next';
import Papa from 'papaparse';
import {revenueOfLine} from '../../domain/salesReport';
import {dateTimeOf} from '../../domain/time';
import type {Sale} from '../../types/records';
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
const SALES_PER_BATCH = 2_000;
/** The library's own pattern misses a formula with a line break in it. */
const FORMULA_START = /^[=+\-@\t\r]/;

export function csvRows(sales: readonly Sale[], t: TFunction): CsvRow[] {
  const statuses = t('exporting.saleStatus', {returnObjects: true});
  const rows: CsvRow[] = [];
  for (const sale of sales) {
    const dateTime = dateTimeOf(sale.at);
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
  return (
    Papa.unparse(rows, {newline: NEWLINE, escapeFormulae: FORMULA_START}) +
    NEWLINE
  );
}

export async function buildCsv(
  sales: readonly Sale[],
  t: TFunction,
  onProgress?: OnProgress,
): Promise<string> {
  const header = COLUMNS.map(column => t(`exporting.csv.${column}`));
  let csv = Papa.BYTE_ORDER_MARK + encodeCsv([header]);
  await inBatches(
    sales,
    SALES_PER_BATCH,
    batch => {
      csv += encodeCsv(csvRows(batch, t));
    },
    onProgress,
  );
  return csv;
}
