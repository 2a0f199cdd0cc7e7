import type {Locale} from '../../../src/types/settings';
import {backUp} from '../../support/backupFiles';
import {setUpBooth} from '../../support/booth';
import {
  EVENT_ID,
  itemDraft,
  linesOf,
  reservationDraft,
} from '../../support/builders';
import {createTestClock} from '../../support/clock';
import {createMemoryImages} from '../../support/memoryImages';
import {createMemoryStore} from '../../support/memoryStore';

const FILLER = {
  en: ' of the lighthouse keeper who was reborn as a wandering bookseller',
  ja: '灯台守が旅する本屋に生まれ変わって星降る街で暮らした話',
};

/** Starts with `start`, and is as long as a name may be. */
export function longName(locale: Locale, start: string, length = 200) {
  return `${start.padEnd(length - 6, FILLER[locale])} vol.${start.length}`;
}

/** A backup of a two-day event with every name and amount at its limit. */
export async function extremeBackup(locale: Locale) {
  const long = (start: string, length?: number) =>
    longName(locale, start, length);
  const clock = createTestClock('2027-01-09 09:00:00');
  const store = createMemoryStore(clock.now);
  const booth = await setUpBooth(
    store,
    [
      itemDraft('dear', {
        name: long('Dear'),
        price: 999_999,
        initialStock: 99_999,
        category: 'existing',
        adultOnly: true,
        owner: long('Owner'),
      }),
      itemDraft('cheap', {
        name: long('Cheap'),
        price: 1,
        initialStock: 99_999,
        category: 'goods',
      }),
      itemDraft('set', {
        name: long('Set'),
        price: 999_999,
        category: 'new',
        parts: linesOf({dear: 1, cheap: 9}),
      }),
      itemDraft('held', {name: 'W'.repeat(200), initialStock: 1}),
      itemDraft('retired', {name: long('Retired')}),
    ],
    {name: long('Fair'), venue: long('Hall'), boothLabel: long('East')},
  );
  await store.startFloat(EVENT_ID, 9_999_999);
  await store.adjustStock('dear', -9_999, long('Reason'));
  await booth.sell({retired: 1, cheap: 999});
  await store.setItemHidden('retired', true);
  for (let hour = 10; hour < 15; hour++) {
    clock.set(`2027-01-10 ${hour}:05:00`);
    await booth.sell({dear: 10});
    await booth.sell({dear: 10});
    await booth.sell({dear: 4, set: 5, cheap: 999}, 9_999_999);
  }
  await store.saveReservation(
    reservationDraft(
      'unpaid',
      {dear: 8, set: 1, cheap: 999, held: 1},
      {customerLabel: long('Aoi'), note: long('Note', 2_000)},
    ),
  );
  await store.saveReservation(
    reservationDraft(
      'prepaid',
      {dear: 10},
      {customerLabel: long('Rin'), prepaid: true},
    ),
    9_999_990,
  );
  await store.saveCashCount(EVENT_ID, [{value: 10_000, count: 999}]);
  return Buffer.from(await backUp({store, images: createMemoryImages()}));
}
