import {act, fireEvent, screen} from '@testing-library/react-native';
import {setUpBooth, type TestBooth} from '../support/booth';
import {itemDraft, linesOf} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {renderApp, testServices} from './renderApp';
import {button, tap} from './steps';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));

async function openHandOver(prepare: (booth: TestBooth) => Promise<unknown>) {
  const store = createMemoryStore();
  const booth = await setUpBooth(store, [
    itemDraft('Book'),
    itemDraft('Paper', {price: 0}),
    itemDraft('Night', {adultOnly: true}),
    itemDraft('Set', {parts: linesOf({Book: 1, Night: 1})}),
  ]);
  await prepare(booth);
  await store.saveOpenEventId(booth.eventId);
  await renderApp(testServices(store));
  await tap(screen.getByRole('tab', {name: /^Reservations/}));
  await tap(button('Hand over to Aoi'));
  return {store, booth};
}

const oneBook = (booth: TestBooth) => booth.reserve('Aoi', {Book: 1});

test('a full disk keeps the hand-over and the amount typed, and the retry charges once', async () => {
  const {store, booth} = await openHandOver(oneBook);
  await tap(button('Checkout'));
  await tap('quick-1000');
  store.setFull(true);
  await tap('confirm');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect((await booth.reservation('Aoi')).status).toBe('waiting');

  store.setFull(false);
  await tap('confirm');
  expect(screen.getByTestId('receipt-change')).toHaveTextContent('¥500');
  expect(await booth.totals()).toEqual({revenue: 500, units: 1, saleCount: 1});
});

test('a full disk keeps an edited form', async () => {
  const {store, booth} = await openHandOver(oneBook);
  await tap(button('Edit'));
  fireEvent.changeText(screen.getByLabelText('Note'), 'After lunch');
  await tap(button('One more Book'));
  store.setFull(true);
  await tap(button('Save'));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

  store.setFull(false);
  await tap(button('Save'));
  expect(await booth.reservation('Aoi')).toMatchObject({
    note: 'After lunch',
    lines: linesOf({Book: 2}),
  });
});

test('an open Checkout gives way to the warning when the reservation is handed over behind it', async () => {
  const {booth} = await openHandOver(oneBook);
  await tap(button('Checkout'));
  await act(() => booth.handOver('Aoi'));
  expect(screen.queryByTestId('confirm')).toBeNull();
  expect(screen.getByText('Already handed over')).toBeOnTheScreen();
});

test('a paid set with an 18+ part asks for an age check', async () => {
  await openHandOver(booth => booth.prepay('Aoi', {Set: 1}, 500));
  expect(screen.getByText('Check age')).toBeOnTheScreen();
});

test('a free item that was hidden since is handed over with one confirmation', async () => {
  const {booth} = await openHandOver(async ({reserve, store}) => {
    await reserve('Aoi', {Paper: 2});
    await store.setItemHidden('Paper', true);
  });
  expect(screen.queryByText('Check age')).toBeNull();
  await tap(button('Hand over'));
  expect(await booth.totals()).toEqual({revenue: 0, units: 2, saleCount: 1});
});
