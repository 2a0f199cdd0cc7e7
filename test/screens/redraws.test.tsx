import {screen} from '@testing-library/react-native';
import * as textModule from '../../src/components/Text';
import * as tileModule from '../../src/components/items/ItemTile';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {pass, renderApp, testServices} from './renderApp';
import {tap, tile} from './steps';

const tileRenders = jest.spyOn(tileModule, 'ItemTile');
const textRenders = jest.spyOn(textModule, 'Text');

beforeEach(async () => {
  jest.useFakeTimers();
  const store = createMemoryStore();
  const booth = await setUpBooth(
    store,
    [...'ABCDEFGH'].map(id => itemDraft(id, {initialStock: 50})),
  );
  await booth.reserve('Aoi', {B: 1});
  await store.saveOpenEventId(booth.eventId);
  await renderApp(testServices(store));
  await pass(1_000);
});

async function redrawnBy(step: () => Promise<void>) {
  tileRenders.mockClear();
  textRenders.mockClear();
  await step();
  return {
    tiles: tileRenders.mock.calls.map(([{offer}]) => offer.name),
    texts: textRenders.mock.calls.length,
  };
}

async function sellB() {
  await tap(tile('B'));
  const redrawn = await redrawnBy(() => tap('paid-exact'));
  await pass(6_000);
  return redrawn;
}

test('a tap redraws one tile and the cart', async () => {
  const {tiles, texts} = await redrawnBy(() => tap(tile('B')));
  expect(tiles).toEqual(['B']);
  expect(texts).toBeLessThanOrEqual(16);
});

test('a sale redraws only its own tiles, and no hidden tab', async () => {
  const before = await sellB();
  expect(new Set(before.tiles)).toEqual(new Set(['B']));

  for (const name of [/^Items/, /^Reservations/, /^Sales/, /^Register/]) {
    await tap(screen.getByRole('tab', {name}));
  }
  await pass(1_000);
  expect(await sellB()).toEqual(before);
});
