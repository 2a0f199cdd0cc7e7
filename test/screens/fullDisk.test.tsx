import {fireEvent, screen} from '@testing-library/react-native';
import {pass} from './renderApp';
import {button, tap, tile} from './steps';
import {openFirstOfTwoEvents, openTab} from './twoEvents';

let app: Awaited<ReturnType<typeof openFirstOfTwoEvents>>;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12)});
  app = await openFirstOfTwoEvents();
  app.photoLibrary.pick.mockResolvedValue(['a.jpg']);
});

function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function saveAtSecondTry(name = 'Save') {
  const before = await app.booth.snapshot();
  app.store.setFull(true);
  await tap(button(name));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(await app.booth.snapshot()).toEqual(before);
  app.store.setFull(false);
  await pass(5_000);
  await tap(button(name));
  return app.booth.snapshot();
}

describe('a full disk keeps what was entered for', () => {
  test('an event', async () => {
    await tap(button('Back'));
    await tap(button('Actions for Winter market'));
    await tap(button('Edit'));
    type('Venue', 'Hall 3');
    expect((await saveAtSecondTry()).event.venue).toBe('Hall 3');
  });

  test('an item and its photo', async () => {
    await openTab('Items');
    await tap('item-row');
    await tap(button('Choose photo'));
    type('Price', '７００円');
    const {items} = await saveAtSecondTry();
    const [image] = await app.images.list();
    expect(items).toMatchObject([{price: 700, image}]);
  });

  test('a stock adjustment', async () => {
    fireEvent(tile('Book'), 'longPress');
    await tap(screen.getByRole('radio', {name: 'Gift'}));
    expect((await saveAtSecondTry()).adjustments).toMatchObject([
      {delta: -1, reason: 'Gift'},
    ]);
  });

  test('the menu', async () => {
    await tap(screen.getByRole('radio', {name: 'Menu image'}));
    await tap(button('Set up the menu'));
    await tap(button('Choose an image'));
    await tap(button(/^Place Book/));
    const {event, hotspots} = await saveAtSecondTry();
    expect(await app.images.list()).toEqual([event.menuImage?.name]);
    expect(hotspots).toMatchObject([{itemId: 'Book'}]);
  });

  test('the float and the closing count', async () => {
    await openTab('Sales');
    await tap(button('Cash box'));
    await tap(button('Enter the float'));
    type('Amount', '10,000');
    expect((await saveAtSecondTry()).cashBox.float?.amount).toBe(10_000);
    type('¥500 coins', '１９枚');
    const {cashBox} = await saveAtSecondTry('Save the count');
    expect(cashBox.counts).toMatchObject([
      {expected: 10_000, piles: [{value: 500, count: 19}]},
    ]);
  });
});
