// What a browser never sends: keyboard frames, the back button, and presses with no finger.
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {pass, renderApp, testServices} from './renderApp';
import {button, tap, tile} from './steps';

const UPRIGHT = {width: 390, height: 844, scale: 3, fontScale: 1};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

function setWindow(changes: Partial<typeof UPRIGHT> = {}) {
  act(() => Dimensions.set({window: {...UPRIGHT, ...changes}}));
}

async function showKeyboard(height: number) {
  const screenY = Dimensions.get('window').height - height;
  await act(async () =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {height, screenY},
    }),
  );
}

async function hideKeyboard() {
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide'));
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
  setWindow();
  await hideKeyboard();
});

async function openHub(tab = 'Register') {
  const store = createMemoryStore();
  const booth = await setUpBooth(store, [itemDraft('Book'), itemDraft('Card')]);
  await store.saveOpenEventId(booth.eventId);
  const backHandlers = new Set<() => void>();
  const services = testServices(store);
  const interceptBack = (handler: () => void) => {
    backHandlers.add(handler);
    return () => backHandlers.delete(handler);
  };
  await renderApp({...services, system: {...services.system, interceptBack}});
  await tap(screen.getByRole('tab', {name: tab}));
  return {backHandlers};
}

async function editBook() {
  await openHub('Items');
  await tap(button(/^Book, /));
}

test.each([
  ['ios', 300],
  ['android', 334],
] as const)(
  'on %s, a form ends above the keyboard, or else above the home bar',
  async (os, paddingBottom) => {
    await editBook();
    jest.replaceProperty(Platform, 'OS', os);
    await showKeyboard(300);
    expect(screen.getByTestId('screen-body')).toHaveStyle({paddingBottom});
    await hideKeyboard();
    expect(screen.getByTestId('screen-body')).toHaveStyle({paddingBottom: 34});
  },
);

test('a form that opens under a keyboard that is already up keeps clear of it', async () => {
  await showKeyboard(300);
  await editBook();
  expect(screen.getByTestId('screen-body')).toHaveStyle({paddingBottom: 300});
});

test('on its side, a phone gives the header’s room to the field while typing', async () => {
  setWindow({width: 844, height: 390});
  await editBook();
  await showKeyboard(209);
  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
  expect(button('Save')).toBeOnTheScreen();
  await hideKeyboard();
  expect(button('Back')).toBeOnTheScreen();
});

test('a field starts again from what was typed when the text size changes', async () => {
  await editBook();
  fireEvent.changeText(screen.getByLabelText('Price'), '700');
  await pass();
  expect(screen.getByLabelText('Price')).toHaveProp('defaultValue', '500');
  setWindow({fontScale: 1.3});
  await pass();
  expect(screen.getByLabelText('Price')).toHaveProp('defaultValue', '700');
});

test('a tap beside a sheet puts the keyboard away before it closes the sheet', async () => {
  await openHub();
  fireEvent(tile('Book'), 'longPress');
  await showKeyboard(300);
  expect(screen.getByTestId('RNE__Overlay')).toHaveStyle({
    marginTop: 47,
    maxWidth: 480,
  });
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tap('RNE__Overlay__backdrop');
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(button('Save')).toBeOnTheScreen();
  await hideKeyboard();
  await tap('RNE__Overlay__backdrop');
  expect(screen.queryByRole('button', {name: 'Save'})).toBeNull();
});

test('the open cart takes the back button, but only while the register is in view', async () => {
  const {backHandlers} = await openHub();
  expect(backHandlers.size).toBe(0);
  await tap('cart-toggle');
  expect(backHandlers.size).toBe(1);
  await tap(screen.getByRole('tab', {name: 'Sales'}));
  expect(backHandlers.size).toBe(0);
});

test('a screen reader’s press rings up with no flight', async () => {
  await openHub();
  fireEvent.press(tile('Book'), {nativeEvent: {}, timeStamp: Date.now()});
  await pass();
  expect(screen.getByTestId('cart-total')).toHaveTextContent('¥500');
  expect(screen.queryByTestId('fly-to-cart')).toBeNull();
  await tap(tile('Book'));
  expect(screen.getByTestId('fly-to-cart')).toBeOnTheScreen();
});

test('an item’s row is a single stop for a screen reader', async () => {
  await openHub('Items');
  const stops = button(/^Book, /).findAll(
    node => String(node.type) === 'View' && node.props.accessible,
  );
  expect(stops).toHaveLength(1);
});
