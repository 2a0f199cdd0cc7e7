import {pass} from './renderApp';
import {button, tap, tile} from './steps';
import {openFirstOfTwoEvents, openTab} from './twoEvents';

const SLOW_MS = 3_000;

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));

const slowly = () => new Promise<void>(done => setTimeout(done, SLOW_MS));

test('a copy that ends late leaves the open event open', async () => {
  const {store} = await openFirstOfTwoEvents();
  const {importEvents} = store;
  store.importEvents = events => slowly().then(() => importEvents(events));
  await tap(button('Back'));
  await tap(button('Actions for Winter market'));
  await tap(button('Duplicate'));
  await tap(button('Save'));
  await tap(button('Back'));
  await tap(button(/^Spring market,/));
  await pass(SLOW_MS);
  expect(tile('Zine')).toBeOnTheScreen();
  expect(await store.readOpenEventId()).toBe('spring');
  expect(await store.listEvents()).toHaveLength(3);
});

// The system's picker closes at once, and only then fetches the photo.
test('Save waits for a photo that the library is still fetching', async () => {
  const {booth, photoLibrary, images} = await openFirstOfTwoEvents();
  photoLibrary.pick.mockImplementation(() => slowly().then(() => ['a.jpg']));
  await openTab('Items');
  await tap('item-row');
  await tap(button('Choose photo'));
  expect(button('Save')).toBeDisabled();
  await pass(SLOW_MS);
  await tap(button('Save'));
  expect(await images.list()).toEqual([(await booth.item('Book')).image]);
});

test('photos that arrive late are never offered to another event', async () => {
  const {photoLibrary} = await openFirstOfTwoEvents();
  photoLibrary.pick.mockImplementation(() => slowly().then(() => ['a.jpg']));
  await openTab('Items');
  await tap(button('Add from photos'));
  expect(button('Add from photos')).toBeDisabled();
  await tap(button('Back'));
  await tap(button(/^Spring market,/));
  await pass(SLOW_MS);
  expect(tile('Zine')).toBeOnTheScreen();
});
