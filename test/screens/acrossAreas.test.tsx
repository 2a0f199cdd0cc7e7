import {act, fireEvent, screen} from '@testing-library/react-native';
import {button, press, tap, tile} from './steps';
import {openFirstOfTwoEvents} from './twoEvents';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));

test('an adjustment that shrinks the cart says both things', async () => {
  await openFirstOfTwoEvents();
  await tap(tile('Book'));
  await tap(tile('Book'));
  fireEvent(tile('Book'), 'longPress');
  await tap(button('Save'));
  expect(screen.getByText(/Book: −1 \(Sample copy\)/)).toBeOnTheScreen();
  expect(screen.getByText(/The cart now holds 1 of Book/)).toBeOnTheScreen();
  expect(screen.getByTestId('cart-total')).toHaveTextContent('¥500');
});

test('a tap refused as the last copies are sold is explained beside Undo', async () => {
  await openFirstOfTwoEvents();
  await tap(tile('Book'));
  await tap(tile('Book'));
  press(screen.getByTestId('paid-exact'));
  await tap(tile('Book'));
  expect(screen.getByText('None left: Book')).toBeOnTheScreen();
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
});

test('an earlier warning gives way to the sale that follows it', async () => {
  const {store} = await openFirstOfTwoEvents();
  await tap(tile('Book'));
  store.setFull(true);
  await tap('paid-exact');
  store.setFull(false);
  await tap('paid-exact');
  expect(screen.queryByText(/storage is full/)).toBeNull();
});

test('Undo outlasts a look at the event list, but does not follow into another event', async () => {
  const {booth} = await openFirstOfTwoEvents();
  await tap(tile('Book'));
  await tap('paid-exact');
  await tap(button('Back'));
  await tap(button(/^Winter market,/));
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
  await tap(button('Back'));
  await tap(button(/^Spring market,/));
  expect(screen.queryByTestId('undo')).toBeNull();
  expect((await booth.totals()).revenue).toBe(500);
});

test.each(['a void', 'a later hand-over'])(
  'the last sale’s change leaves the register after %s',
  async cause => {
    const {store, booth} = await openFirstOfTwoEvents();
    await tap(tile('Book'));
    await tap('paid-exact');
    await act(() => booth.reserve('Aoi', {Book: 1}));
    expect(screen.getByTestId('last-change')).toBeOnTheScreen();
    const [sale] = await store.listSales(booth.eventId);
    await act(async () => {
      await (cause === 'a void'
        ? store.voidSale(sale!.id)
        : booth.handOver('Aoi'));
    });
    expect(screen.queryByTestId('last-change')).toBeNull();
  },
);
