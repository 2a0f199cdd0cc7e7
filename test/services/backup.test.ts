import {readFileSync} from 'node:fs';
import path from 'node:path';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {StorageFull} from '../../src/domain/errors';
import {createI18n} from '../../src/i18n/createI18n';
import {createExporter} from '../../src/services/export/createExporter';
import {deviceClock} from '../../src/utils/clock';
import {
  backUp,
  busyDevice,
  contentsOf,
  emptyDevice,
  restore,
  withEdited,
} from '../support/backupFiles';
import {setUpBooth} from '../support/booth';
import {EVENT_ID, itemDraft} from '../support/builders';

type Files = Record<string, Uint8Array>;

function renamed(files: Files, rename: (name: string) => string): Files {
  return Object.fromEntries(
    Object.entries(files).map(([name, bytes]) => [rename(name), bytes]),
  );
}

test('an empty app gets the same records, totals, photos and CSV', async () => {
  const [phone, tablet] = [await busyDevice(), await emptyDevice()];
  await restore(tablet, await backUp(phone));
  expect(await contentsOf(tablet, EVENT_ID)).toEqual(
    await contentsOf(phone, EVENT_ID),
  );

  const exporter = createExporter(createI18n('en').t, deviceClock);
  const csvOn = async ({store}: typeof tablet) =>
    exporter.buildCsv((await store.readSnapshot(EVENT_ID)).sales);
  expect(await csvOn(tablet)).toBe(await csvOn(phone));
});

test('a backup holds the events asked for, and only their photos', async () => {
  const phone = await busyDevice();
  const image = await phone.images.saveBytes(strToU8('zine'), 'png');
  await setUpBooth(phone.store, [itemDraft('zine', {image})], {
    id: 'spring',
    name: 'Spring fair',
    date: '2027-04-01',
  });
  expect(Object.keys(unzipSync(await backUp(phone, ['spring'])))).toEqual([
    'kanbai-backup.json',
    'photos/1.png',
    'events/1.json',
  ]);

  const tablet = await emptyDevice();
  await restore(tablet, await backUp(phone));
  for (const id of ['spring', EVENT_ID]) {
    expect(await contentsOf(tablet, id)).toEqual(await contentsOf(phone, id));
  }
});

test('an event already here comes in as a copy with its own photos', async () => {
  const phone = await busyDevice();
  const bytes = await backUp(phone);
  const saved = await contentsOf(phone, EVENT_ID);
  await phone.booth.sell({book: 1});
  const original = await phone.booth.snapshot();

  await restore(phone, bytes);
  const copy = (await phone.store.listEvents()).find(
    ({id}) => id !== EVENT_ID,
  )!;
  expect(await contentsOf(phone, copy.id)).toEqual({
    ...saved,
    event: {...saved.event, name: 'Winter market (copy)'},
  });
  expect(await phone.booth.snapshot()).toEqual(original);
  expect(phone.images.files.size).toBe(6);
});

test('ids that belong to another event here do not collide', async () => {
  const phone = await busyDevice();
  const bytes = withEdited(await backUp(phone), 'events/1.json', records => {
    records.event.id = 'other';
    for (const record of [
      ...records.items,
      ...records.sales,
      ...records.reservations,
    ]) {
      record.eventId = 'other';
    }
  });
  await restore(phone, bytes);
  expect(await contentsOf(phone, 'other')).toEqual(
    await contentsOf(phone, EVENT_ID),
  );
});

test.each([
  [
    'holds bytes that look like zip headers',
    strToU8('a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06'.repeat(9)),
  ],
  ['is empty', new Uint8Array()],
  [
    'fills its slices exactly',
    new Uint8Array(2 * 1024 * 1024).map((_, index) => index % 251),
  ],
])('a photo that %s comes back unchanged', async (_kind, photo) => {
  const [phone, tablet] = [await busyDevice(), await emptyDevice()];
  phone.images.files.set('book.jpg', photo);
  await restore(tablet, await backUp(phone));
  expect(await contentsOf(tablet, EVENT_ID)).toEqual(
    await contentsOf(phone, EVENT_ID),
  );
});

test('records that span many slices come back unchanged', async () => {
  const [phone, tablet] = [await busyDevice(), await emptyDevice()];
  for (let count = 0; count < 2_000; count++) {
    await phone.booth.sell({book: 1 + (count % 3)}, 2_000 + count);
  }
  await restore(tablet, await backUp(phone));
  expect(await contentsOf(tablet, EVENT_ID)).toEqual(
    await contentsOf(phone, EVENT_ID),
  );
});

test('a photo whose file is gone does not stop the backup', async () => {
  const [phone, tablet] = [await busyDevice(), await emptyDevice()];
  phone.images.files.delete('book.jpg');
  await restore(tablet, await backUp(phone));
  expect((await tablet.store.readBooth(EVENT_ID)).items[0]).toMatchObject({
    name: 'book',
    image: null,
  });
  expect(tablet.images.files.size).toBe(2);
});

test.each<[string, (files: Files) => Uint8Array]>([
  [
    'in another order',
    files => zipSync(Object.fromEntries(Object.entries(files).reverse())),
  ],
  ['with no compression', files => zipSync(files, {level: 0})],
  [
    'inside folders',
    files => zipSync({ダウンロード: {'Kanbai backup': files}}),
  ],
  [
    'with backslashes',
    files =>
      zipSync(renamed(files, name => `backup\\${name.replace('/', '\\')}`)),
  ],
  [
    'by macOS',
    files =>
      zipSync({
        __MACOSX: {
          backup: renamed(files, name => name.replace(/[^/]+$/, '._$&')),
        },
        backup: {'.DS_Store': strToU8('Bud1'), ...files},
      }),
  ],
])(
  'a backup unpacked and zipped again %s restores the same',
  async (_way, rezip) => {
    const [phone, tablet] = [await busyDevice(), await emptyDevice()];
    await restore(tablet, rezip(unzipSync(await backUp(phone))));
    expect(await contentsOf(tablet, EVENT_ID)).toEqual(
      await contentsOf(phone, EVENT_ID),
    );
  },
);

test('no name inside the file decides what a photo is saved as', async () => {
  const tablet = await emptyDevice();
  const name = '../../kanbai.sqlite';
  const edited = withEdited(
    await backUp(await busyDevice()),
    'events/1.json',
    records => (records.items[0].image = name),
  );
  await restore(
    tablet,
    zipSync({...unzipSync(edited), [name]: strToU8('photo')}),
  );
  expect(await tablet.images.list()).toEqual(
    Array(3).fill(expect.stringMatching(/^[\da-f-]{36}\.(jpg|png)$/)),
  );
});

test('a disk that fills among the photos, or at the records, leaves nothing behind', async () => {
  const bytes = await backUp(await busyDevice());
  const tablet = await emptyDevice();
  tablet.images.setRoom(2);
  await expect(restore(tablet, bytes)).rejects.toThrow(StorageFull);

  tablet.images.setRoom(Infinity);
  const store = {
    ...tablet.store,
    importEvents: () => Promise.reject(new StorageFull()),
  };
  await expect(restore({...tablet, store}, bytes)).rejects.toThrow(StorageFull);
  expect(await tablet.store.listEvents()).toEqual([]);
  expect(await tablet.images.list()).toEqual([]);
});

test('a file saved in the first backup format restores whole', async () => {
  const tablet = await emptyDevice();
  await restore(
    tablet,
    readFileSync(path.join(__dirname, '../fixtures/backup1.zip')),
  );
  expect(await tablet.store.listEvents()).toMatchObject([
    {
      name: 'Winter market',
      date: '2027-01-10',
      revenue: 3_500,
      units: 7,
      saleCount: 4,
      itemCount: 3,
      waitingCount: 2,
    },
  ]);
  expect(await tablet.store.readSnapshot(EVENT_ID)).toMatchObject({
    items: [
      {
        name: 'book',
        tally: {
          adjusted: -1,
          soldAlone: 5,
          soldInSets: 1,
          reservedUnpaid: 2,
          reservedPaid: 2,
        },
      },
      {name: '𠮷田の缶バッジ 🎉', owner: 'Aoi'},
      {name: 'set', parts: [{qty: 1}, {qty: 1}]},
      {name: 'unsold', adultOnly: true, hidden: true},
    ],
    hotspots: [{x: 0.1, y: 0.2, w: 0.9, h: 0.25}],
    cashBox: {
      float: {amount: 10_000},
      counts: [{piles: [{value: 1_000, count: 12}]}],
    },
  });
  expect(tablet.images.files.size).toBe(3);
});
