import type {OnProgress} from '../../utils/batches';
import {fileName} from '../../utils/fileName';
import type {Exporter, ExportFormat} from '../Exporter';
import type {OutgoingFile} from '../files';
import type {Services} from '../Services';

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

interface ExportServices extends Pick<Services, 'store' | 'sharing'> {
  exporter: Exporter;
}

/** Writes the event as it stood at one moment, whatever is sold meanwhile, to a file that is ready to share. */
export async function writeExport(
  {store, sharing, exporter}: ExportServices,
  eventId: string,
  format: ExportFormat,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  const snapshot = await store.readSnapshot(eventId);
  const content =
    format === 'csv'
      ? await exporter.buildCsv(snapshot.sales, onProgress)
      : await exporter.buildWorkbook(snapshot, onProgress);
  const {name, date} = snapshot.event;
  const file = await sharing.createFile(
    fileName(name, date, format),
    MIME_TYPES[format],
  );
  await file.append(content);
  return file;
}
