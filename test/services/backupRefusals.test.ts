import {strToU8, unzipSync, zipSync} from 'fflate';
import {createI18n} from '../../src/i18n/createI18n';
import {describeProblem} from '../../src/i18n/describeError';
import {readBackup} from '../../src/services/backup/readBackup';
import {imagesOf} from '../../src/domain/eventCopy';
import {
  backUp,
  busyDevice,
  emptyDevice,
  incomingFile,
  restore,
  withEdited,
} from '../support/backupFiles';
import {EVENT_ID, itemDraft} from '../support/builders';
import {refusalCode, refusalOf} from '../support/refusals';

const MEGABYTE = 1024 * 1024;
const RECORDS = 'events/1.json';
let backup: Uint8Array;

beforeAll(async () => {
  backup = await backUp(await busyDevice());
});

/** Why a restore is refused, once it is sure that nothing was left behind. */
async function refusalOfFile(bytes: Uint8Array) {
  const device = await emptyDevice();
  const problem = await refusalOf(restore(device, bytes));
  expect(await device.store.listEvents()).toEqual([]);
  expect(await device.images.list()).toEqual([]);
  return problem;
}

/** Rewrites the 46 bytes that describe an entry in the zip's directory. */
function withHeader(path: string, edit: (header: Buffer) => unknown) {
  const bytes = Buffer.from(backup);
  edit(bytes.subarray(bytes.lastIndexOf(path) - 46));
  return bytes;
}

function without(path: string) {
  return zipSync(unzipSync(backup, {filter: ({name}) => name !== path}));
}

test.each<[string, string, () => Uint8Array]>([
  [
    'a CSV',
    'backupForeign',
    () => strToU8('date-time,sale id,item\r\n'.repeat(9)),
  ],
  [
    'another kind of zip',
    'backupForeign',
    () => zipSync({'xl/workbook.xml': strToU8('<a/>')}),
  ],
  [
    'one file of an unpacked backup',
    'backupForeign',
    () => unzipSync(backup)[RECORDS]!,
  ],
  ['an empty file', 'backupTruncated', () => new Uint8Array()],
  [
    'a backup inside another zip',
    'backupWrapped',
    () => zipSync({'a.zip': backup}, {level: 0}),
  ],
  [
    'two backups in one zip',
    'backupRepacked',
    () => zipSync({a: unzipSync(backup), b: unzipSync(backup)}),
  ],
  [
    'a zip with a password',
    'backupRepacked',
    () => withHeader(RECORDS, header => header.writeUInt16LE(1, 8)),
  ],
  [
    'a zip packed with LZMA',
    'backupRepacked',
    () => withHeader(RECORDS, header => header.writeUInt16LE(14, 10)),
  ],
  [
    'a newer format',
    'backupNewer',
    () => zipSync({'kanbai-backup.json': strToU8('{"format": 2}')}),
  ],
  ['a missing event', 'backupDamaged', () => without(RECORDS)],
  ['a missing photo', 'backupDamaged', () => without('photos/3.png')],
  [
    'a price as text',
    'backupDamaged',
    () => withEdited(backup, RECORDS, ({items}) => (items[0].price = '500')),
  ],
  [
    'a time no calendar has',
    'backupDamaged',
    () =>
      withEdited(backup, RECORDS, ({sales}) => (sales[0].at.instant = 9e15)),
  ],
  [
    'records larger than they claim',
    'backupDamaged',
    () => withHeader(RECORDS, header => header.writeUInt32LE(10, 24)),
  ],
  [
    'records that unpack too large',
    'backupTooLarge',
    () =>
      withHeader(RECORDS, header => header.writeUInt32LE(65 * MEGABYTE, 24)),
  ],
  [
    'a photo that unpacks too large',
    'backupTooLarge',
    () =>
      withHeader('photos/2.jpg', header =>
        header.writeUInt32LE(33 * MEGABYTE, 24),
      ),
  ],
])('%s is refused as %s', async (_kind, code, make) => {
  expect(await refusalOfFile(make())).toEqual({code});
});

test.each<[string, (records: any) => unknown]>([
  ['The most allowed is 999,999.', ({items}) => (items[0].price = 1_000_000)],
  ['The records contradict each other.', ({sales}) => (sales[0].total -= 100)],
  ['The records contradict each other.', ({sales}) => sales.push(sales[0])],
  ['The records contradict each other.', ({items}) => items.shift()],
  [
    'That would take the stock of book 7 below zero.',
    ({items}) => (items[0].initialStock = 0),
  ],
  ['That date does not exist.', ({event}) => (event.date = '2027-02-30')],
])('a broken rule is named with its event: %s', async (rule, edit) => {
  const problem = await refusalOfFile(withEdited(backup, RECORDS, edit));
  expect(describeProblem(createI18n('en').t, problem!)).toBe(
    `That backup can’t be used, because a record of Winter market breaks a rule. (${rule})`,
  );
});

test('a file cut off at any length is called incomplete', async () => {
  const codes = new Set();
  for (let length = 0; length < backup.length; length++) {
    codes.add(
      await refusalCode(readBackup(incomingFile(backup.subarray(0, length)))),
    );
  }
  expect([...codes]).toEqual(['backupTruncated']);
});

test('a changed byte anywhere is refused, or changes nothing that is read', async () => {
  async function readAll(bytes: Uint8Array) {
    const {readPhoto, ...contents} = await readBackup(incomingFile(bytes));
    const photos = await Promise.all(
      contents.events.flatMap(imagesOf).map(readPhoto),
    );
    return JSON.stringify([contents, photos]);
  }
  const readings = new Set([await readAll(backup)]);
  for (const step of [1, 128]) {
    for (let index = 0; index < backup.length; index++) {
      const changed = backup.slice();
      changed[index]! += step;
      await refusalOf(readAll(changed).then(reading => readings.add(reading)));
    }
  }
  expect(readings.size).toBe(1);
});

test('reading stops soon after packed records run out', async () => {
  const padded = Buffer.from(
    zipSync({
      ...unzipSync(backup),
      padding: [new Uint8Array(9 * MEGABYTE), {level: 0}],
    }),
  );
  padded.writeUInt32LE(8 * MEGABYTE, padded.lastIndexOf(RECORDS) - 26);
  const file = incomingFile(padded);
  const read = jest.spyOn(file, 'read');
  expect(await refusalCode(readBackup(file))).toBe('backupDamaged');
  expect(read.mock.calls.length).toBeLessThan(20);
});

test('a damaged last photo takes back the photos before it', async () => {
  const bytes = Buffer.from(backup);
  bytes.write('P', bytes.indexOf('photo badge.png'));
  expect(await refusalOfFile(bytes)).toEqual({code: 'backupDamaged'});
});

test.each([
  ['one photo', [33]],
  ['all photos', [31, 31, 31, 31, 31]],
  ['the file around the photos', [30, 30, 30, 30, 30]],
])(
  'no backup is written when %s would be too large to restore',
  async (_part, megabytes) => {
    const device = await busyDevice();
    device.images.files.clear();
    for (const [index, size] of megabytes.entries()) {
      const image = `${index}.jpg`;
      device.images.files.set(image, new Uint8Array(size * MEGABYTE));
      await device.store.saveItems(EVENT_ID, [itemDraft(image, {image})]);
    }
    expect(await refusalCode(backUp(device))).toBe('backupTooLarge');
  },
);
