import type {EventSnapshot} from '../types/booth';
import type {Sale} from '../types/records';
import type {OnProgress} from '../utils/batches';

/** Each is also its file's extension. */
export const EXPORT_FORMATS = ['xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Turns records into spreadsheet files, in one language. Times read as the booth's clock did. */
export interface Exporter {
  /** A BOM, a header row, and a row for each sale line in the order given. */
  buildCsv(sales: readonly Sale[], onProgress?: OnProgress): Promise<string>;
  buildWorkbook(
    snapshot: EventSnapshot,
    onProgress?: OnProgress,
  ): Promise<Uint8Array>;
}
