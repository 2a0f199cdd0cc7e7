import {act, screen} from '@testing-library/react-native';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {pass, renderApp, restartApp, testServices} from './renderApp';
import {button, press, tap, tile} from './steps';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 23, 59)}));

async function openRegister() {
  const store = createMemoryStore();
  const booth = await setUpBooth(store, [
    itemDraft('Book'),
    itemDraft('Card', {price: 200}),
  ]);
  await store.saveOpenEventId(booth.eventId);
  const services = testServices(store);
  await renderApp(services);
  return {store, booth, services};
}

const cartTotal = () => screen.getByTestId('cart-total');

test('a full disk keeps the cart and the amount typed, and the retry sells once', async () => {
  const {store, booth} = await openRegister();
  await tap(tile('Book'));
  await tap('checkout');
  await tap('quick-1000');
  store.setFull(true);
  await tap('confirm');
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByTestId('change')).toHaveTextContent('¥500');
  expect((await booth.totals()).saleCount).toBe(0);

  store.setFull(false);
  await tap('confirm');
  expect(await booth.totals()).toEqual({revenue: 500, units: 1, saleCount: 1});
  expect(cartTotal()).toHaveTextContent('¥0');
});

test('an item tapped while a sale is being saved starts the next cart', async () => {
  const {booth} = await openRegister();
  await tap(tile('Book'));
  press(screen.getByTestId('paid-exact'));
  await tap(tile('Card'));
  expect((await booth.totals()).revenue).toBe(500);
  expect(cartTotal()).toHaveTextContent('¥200');
});

test('a kill between the commit and clearing the cart does not sell twice', async () => {
  const {store, booth, services} = await openRegister();
  await tap(tile('Book'));
  screen.unmount();
  await store.createSale((await store.readCart(booth.eventId))!, 500);
  await renderApp(services);
  expect(cartTotal()).toHaveTextContent('¥0');
  expect(screen.getByTestId('today-total')).toHaveTextContent('¥500');
});

test('the cart follows price, stock and visibility, and says what changed', async () => {
  const {store, booth} = await openRegister();
  for (const name of ['Book', 'Book', 'Card']) {
    await tap(tile(name));
  }
  await act(() => booth.edit('Book', {price: 700}));
  expect(screen.getByText('Book is now ¥700 in the cart.')).toBeOnTheScreen();
  expect(cartTotal()).toHaveTextContent('¥1,600');

  await act(() => booth.reserve('Aoi', {Book: 4}));
  expect(screen.getByText('The cart now holds 1 of Book.')).toBeOnTheScreen();

  await act(() => store.deleteItem('Card'));
  expect(screen.getByText(/^Card is no longer available/)).toBeOnTheScreen();
  expect(cartTotal()).toHaveTextContent('¥700');
});

test('Undo is offered for five seconds, and the change stays until the next tap', async () => {
  await openRegister();
  await tap(tile('Book'));
  await tap('checkout');
  await tap('quick-5000');
  await tap('confirm');
  await pass(4_900);
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
  await pass(200);
  expect(screen.queryByTestId('undo')).toBeNull();
  expect(screen.getByTestId('last-change')).toHaveTextContent('Change ¥4,500');
  await tap(tile('Card'));
  expect(screen.queryByTestId('last-change')).toBeNull();
});

test('today’s total rolls over at midnight', async () => {
  await openRegister();
  await tap(tile('Book'));
  await tap('paid-exact');
  expect(screen.getByTestId('today-total')).toHaveTextContent('¥500');
  await pass(70_000);
  expect(screen.getByTestId('today-total')).toHaveTextContent('¥0');
});

test('a hidden total stays hidden after a restart', async () => {
  const {services} = await openRegister();
  await tap(button(/Hide the total$/));
  await restartApp(services);
  expect(screen.getByTestId('today-total')).not.toHaveTextContent(/\d/);
});

test('a tap is felt, and the screen stays awake on the register only', async () => {
  const {services} = await openRegister();
  await tap(tile('Book'));
  expect(services.haptics.play).toHaveBeenLastCalledWith('tap');
  expect(services.system.setKeepAwake).toHaveBeenLastCalledWith(true);
  await tap(screen.getByRole('tab', {name: 'Reservations'}));
  expect(services.system.setKeepAwake).toHaveBeenLastCalledWith(false);
});
