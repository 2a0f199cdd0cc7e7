import type {Services} from '../../src/services/Services';
import {loadSettings} from '../../src/services/settings';
import {deviceClock} from '../../src/utils/clock';
import {showcasePlans, sizedPlan, USUAL_SIZE, type BoothSize} from './booths';
import {generateEvent} from './generateEvent';
import {illustrate} from './illustrate';

const LARGEST: BoothSize = {
  items: 3_000,
  sales: 200_000,
  reservations: 20_000,
  seed: 999_999_999,
};

/** Null when the address names no size. */
function sizeIn(query: URLSearchParams): BoothSize | null {
  const read = (name: keyof BoothSize): number => {
    const typed = query.get(name) ?? String(USUAL_SIZE[name]);
    if (!/^\d+$/.test(typed) || Number(typed) > LARGEST[name]) {
      throw new Error(`“${name}” takes a whole number up to ${LARGEST[name]}.`);
    }
    return Number(typed);
  };
  return Object.keys(USUAL_SIZE).some(name => query.has(name))
    ? {
        items: read('items'),
        sales: read('sales'),
        reservations: read('reservations'),
        seed: read('seed'),
      }
    : null;
}

/** Adds the demo's events beside whatever the store already holds. */
export async function loadDemo(
  {store, images, settingsStorage, system}: Services,
  query: URLSearchParams,
): Promise<void> {
  const size = sizeIn(query);
  const {locale} = await loadSettings(
    settingsStorage,
    system.preferredLocale(),
  );
  const now = deviceClock();
  const plans = size
    ? [sizedPlan(size, locale, now)]
    : showcasePlans(locale, now);
  const booths = plans.map(plan => ({plan, records: generateEvent(plan)}));
  const todaysId = booths[0]!.records.event.id;

  await store.open();
  if (!(await store.listEvents()).some(event => event.id === todaysId)) {
    await store.importEvents(
      await Promise.all(
        booths.map(({plan, records}) => illustrate(records, plan, images)),
      ),
    );
  }
  await store.saveOpenEventId(size ? todaysId : null);
}
