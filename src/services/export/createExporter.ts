import type {TFunction} from 'i18next';
import {deviceClock, type Clock} from '../../utils/clock';
import type {Exporter} from '../Exporter';
import {buildCsv} from './csv';
import {buildWorkbook} from './workbook';

/** Load this module with `import()`, so that the spreadsheet libraries add nothing to the app's start. */
export function createExporter(
  t: TFunction,
  clock: Clock = deviceClock,
): Exporter {
  return {
    buildCsv: (sales, onProgress) => buildCsv(sales, t, onProgress),
    buildWorkbook: (snapshot, onProgress) =>
      buildWorkbook(snapshot, t, clock(), onProgress),
  };
}
