import {createI18n} from '../../src/i18n/createI18n';
import {createExporter} from '../../src/services/export/createExporter';
import type {EventDraft, ItemDraft} from '../../src/types/records';
import type {Locale} from '../../src/types/settings';
import {setUpBooth} from './booth';
import {createTestClock} from './clock';
import {createMemoryStore} from './memoryStore';
import {readCsv, readWorkbook} from './spreadsheets';

/** A booth in Tokyo, with short ways to export it and read the file back. */
export async function exportingBooth(
  items: ItemDraft[],
  {locale = 'en', ...event}: Partial<EventDraft> & {locale?: Locale} = {},
) {
  const clock = createTestClock();
  const booth = await setUpBooth(createMemoryStore(clock.now), items, event);
  const exporter = createExporter(createI18n(locale).t, clock.now);
  const csvText = async () => exporter.buildCsv((await booth.snapshot()).sales);
  const workbookBytes = async () =>
    exporter.buildWorkbook(await booth.snapshot());
  return {
    ...booth,
    clock,
    exporter,
    csvText,
    workbookBytes,
    csv: async () => readCsv(await csvText()),
    workbook: async () => readWorkbook(await workbookBytes()),
  };
}
