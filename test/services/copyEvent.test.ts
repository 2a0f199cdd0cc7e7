import {strFromU8} from 'fflate';
import {nameOfCopy} from '../../src/domain/copyName';
import {StorageFull} from '../../src/domain/errors';
import {imagesOf} from '../../src/domain/eventCopy';
import {EMPTY_TALLY} from '../../src/domain/tallies';
import {copyEvent} from '../../src/services/copyEvent';
import {releaseImages} from '../../src/services/releaseImages';
import {busyDevice, contentsOf} from '../support/backupFiles';
import {EVENT_ID, eventDraft} from '../support/builders';
import {refusalCode} from '../support/refusals';

const SPRING = eventDraft({id: 'spring', name: ' Spring fair ', venue: ''});

async function stockOfCopy({store}: Awaited<ReturnType<typeof busyDevice>>) {
  return (await store.readBooth('spring')).items.map(item => item.initialStock);
}

test('a copy starts with what was left: less samples and prepayments, but not unpaid reservations', async () => {
  const device = await busyDevice();
  await copyEvent(device, EVENT_ID, SPRING, 'left');
  expect(await stockOfCopy(device)).toEqual([8_993, 48, 0]);
});

test('or with the same stock as before', async () => {
  const device = await busyDevice();
  await copyEvent(device, EVENT_ID, SPRING, 'same');
  expect(await stockOfCopy(device)).toEqual([9_000, 50, 0]);
});

test('visible items, their order, sets, photos and the menu come along, and no history', async () => {
  const device = await busyDevice();
  await device.store.moveItem('set', 'book');
  await copyEvent(device, EVENT_ID, SPRING, 'left');

  const copy = await device.store.readSnapshot('spring');
  const [, book, badge] = copy.items;
  expect(copy).toMatchObject({
    event: {
      name: 'Spring fair',
      venue: null,
      menuImage: {width: 800, height: 600},
    },
    items: [
      {
        name: 'set',
        price: 700,
        tally: EMPTY_TALLY,
        parts: [
          {itemId: book!.id, qty: 1},
          {itemId: badge!.id, qty: 1},
        ],
      },
      {name: 'book', tally: EMPTY_TALLY},
      {name: '𠮷田の缶バッジ 🎉', owner: 'Aoi', tally: EMPTY_TALLY},
    ],
    hotspots: [{itemId: book!.id, x: 0.1, y: 0.2, w: 0.9, h: 0.25}],
    adjustments: [],
    reservations: [],
    sales: [],
    cashBox: {float: null, moves: [], counts: []},
  });
  expect(
    imagesOf(copy).map(name => strFromU8(device.images.files.get(name)!)),
  ).toEqual(['photo menu.jpg', 'photo book.jpg', 'photo badge.png']);
});

test('a hidden part comes along hidden while a visible set needs it', async () => {
  const device = await busyDevice();
  await device.store.setItemHidden('book', true);
  await copyEvent(device, EVENT_ID, SPRING, 'left');
  expect((await device.store.readBooth('spring')).items).toMatchObject([
    {name: 'book', hidden: true, initialStock: 8_993},
    {hidden: false},
    {name: 'set', hidden: false},
  ]);

  await device.store.setItemHidden('set', true);
  await copyEvent(device, EVENT_ID, {...SPRING, id: 'summer'}, 'left');
  expect(await device.store.readBooth('summer')).toMatchObject({
    items: [{owner: 'Aoi'}],
    hotspots: [],
  });
});

test.each([
  [EVENT_ID, 'spring'],
  ['spring', EVENT_ID],
])(
  'deleting %s takes its own files and leaves %s whole',
  async (deleted, kept) => {
    const device = await busyDevice();
    await copyEvent(device, EVENT_ID, SPRING, 'left');
    const before = await contentsOf(device, kept);
    await releaseImages(device, await device.store.deleteEvent(deleted));
    expect(await contentsOf(device, kept)).toEqual(before);
    expect(device.images.files.size).toBe(3);
  },
);

test('a missing file leaves the copy without that image', async () => {
  const device = await busyDevice();
  device.images.files.delete('book.jpg');
  device.images.files.delete('menu.jpg');
  await copyEvent(device, EVENT_ID, SPRING, 'left');
  expect(await device.store.readBooth('spring')).toMatchObject({
    event: {menuImage: null},
    hotspots: [],
    items: [
      {image: null},
      {image: expect.stringMatching(/\.png$/)},
      {image: null},
    ],
  });
});

test('a failed copy leaves no event and no file', async () => {
  const device = await busyDevice();
  expect(
    await refusalCode(
      copyEvent(device, EVENT_ID, {...SPRING, name: ' '}, 'left'),
    ),
  ).toBe('required');
  device.images.setRoom(2);
  await expect(copyEvent(device, EVENT_ID, SPRING, 'left')).rejects.toThrow(
    StorageFull,
  );
  expect(await device.store.listEvents()).toHaveLength(1);
  expect(device.images.files.size).toBe(3);
});

test('the name of a copy stays within the limit, and splits no character', () => {
  expect(nameOfCopy('Fair', ' (copy)')).toBe('Fair (copy)');
  expect(nameOfCopy('𠮷'.repeat(200), ' (copy)')).toBe(
    `${'𠮷'.repeat(193)} (copy)`,
  );
  expect(nameOfCopy('👍🏽'.repeat(100), ' (copy)')).toBe(
    `${'👍🏽'.repeat(96)} (copy)`,
  );
});
