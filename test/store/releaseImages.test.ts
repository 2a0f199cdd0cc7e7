import {releaseImages, sweepImages} from '../../src/services/releaseImages';
import {EVENT_ID} from '../support/builders';
import {setUpBusyBooth} from '../support/busyBooth';
import {createMemoryImages} from '../support/memoryImages';
import {createMemoryStore} from '../support/memoryStore';

const FILES = ['book.jpg', 'menu.jpg', 'draft.jpg', 'stray.jpg'];

/** The booth uses the first two files. */
async function setUp() {
  const {store} = await setUpBusyBooth(createMemoryStore());
  const images = createMemoryImages();
  FILES.forEach(name => images.files.set(name, new Uint8Array(1)));
  return {store, images};
}

test('releasing removes only the named files that no record uses', async () => {
  const services = await setUp();
  await releaseImages(services, [
    'book.jpg',
    'menu.jpg',
    'draft.jpg',
    'missing.jpg',
    null,
  ]);
  expect(await services.images.list()).toEqual([
    'book.jpg',
    'menu.jpg',
    'stray.jpg',
  ]);
});

test('a deleted event’s images go with it', async () => {
  const services = await setUp();
  await releaseImages(services, await services.store.deleteEvent(EVENT_ID));
  expect(await services.images.list()).toEqual(['draft.jpg', 'stray.jpg']);
});

test('a sweep keeps every file in use, a hidden item’s too', async () => {
  const services = await setUp();
  await services.store.setItemHidden('book', true);
  await sweepImages(services);
  expect(await services.images.list()).toEqual(['book.jpg', 'menu.jpg']);
});

test('nothing is removed when the records cannot be read', async () => {
  const services = await setUp();
  jest
    .spyOn(services.store, 'listImagesInUse')
    .mockRejectedValue(new Error('Unreadable'));
  await sweepImages(services);
  expect(await services.images.list()).toEqual(FILES);
});

test('a folder that cannot be listed, or a file that cannot be removed, stops nothing', async () => {
  const services = await setUp();
  jest.spyOn(services.images, 'list').mockRejectedValueOnce(new Error('Busy'));
  jest
    .spyOn(services.images, 'remove')
    .mockRejectedValueOnce(new Error('Busy'));
  await sweepImages(services);
  await sweepImages(services);
  expect(await services.images.list()).toEqual([
    'book.jpg',
    'menu.jpg',
    'draft.jpg',
  ]);
});
