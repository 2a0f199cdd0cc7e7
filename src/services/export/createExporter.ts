import type {TFunction} from 'i18next';
import {deviceClock, type Clock} from '../../utils/clock';
import type {Exporter} from '../Exporter';

/** Each builder and its library load on first use, so that they add nothing to the app's start. */
export function createExporter(
  t: TFunction,
  clock: Clock = deviceClock,
): Exporter {
  return {
    async buildCsv(sales, onProgress) {
      const {buildCsv} = await import('./csv');
      return buildCsv(sales, t, onProgress);
    },
    async buildWorkbook(snapshot, onProgress) {
      const {buildWorkbook} = await import('./workbook');
      return buildWorkbook(snapshot, t, clock(), onProgress);
    },
  };
}
