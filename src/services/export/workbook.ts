import type {TFunction} from 'i18next';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import type {EventSnapshot} from '../../types/booth';
import type {Moment} from '../../types/records';
import {yieldToUi, type OnProgress} from '../../utils/batches';
import {sheetOf, type WorkbookSheet} from './sheet';
import {cashCountsTable} from './tables/cashCounts';
import {reservationsTable} from './tables/reservations';
import {saleLinesTable} from './tables/saleLines';
import {adjustmentsTable, itemsTable} from './tables/stock';
import {summaryTable} from './tables/summary';
import {daysTable, hoursTable, ownersTable} from './tables/totals';

const TABLES = [
  summaryTable,
  itemsTable,
  saleLinesTable,
  hoursTable,
  daysTable,
  reservationsTable,
  adjustmentsTable,
  ownersTable,
  cashCountsTable,
];
/** The rest of the progress bar is the library's single call, which reports nothing. */
const SHEETS_SHARE = 0.5;
/** By default the library names no font, and each app guesses differently. */
const FONT = {fontFamily: 'Calibri', fontSize: 11};

export async function workbookSheets(
  snapshot: EventSnapshot,
  t: TFunction,
  now: Moment,
  onProgress?: OnProgress,
): Promise<WorkbookSheet[]> {
  const sheets: WorkbookSheet[] = [];
  for (const [index, buildTable] of TABLES.entries()) {
    const table = buildTable(snapshot, t, now);
    if (table) {
      sheets.push(sheetOf(table));
    }
    onProgress?.((index + 1) / TABLES.length);
    await yieldToUi();
  }
  return sheets;
}

export async function encodeWorkbook(
  sheets: WorkbookSheet[],
): Promise<Uint8Array> {
  return new Uint8Array(await writeXlsxFile(sheets, FONT).toArrayBuffer());
}

export async function buildWorkbook(
  snapshot: EventSnapshot,
  t: TFunction,
  now: Moment,
  onProgress?: OnProgress,
): Promise<Uint8Array> {
  const bytes = await encodeWorkbook(
    await workbookSheets(snapshot, t, now, done =>
      onProgress?.(done * SHEETS_SHARE),
    ),
  );
  onProgress?.(1);
  return bytes;
}
