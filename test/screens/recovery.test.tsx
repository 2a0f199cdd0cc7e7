import {screen} from '@testing-library/react-native';
import {Refusal} from '../../src/domain/errors';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {renderApp, testServices} from './renderApp';
import {button, tap, tile} from './steps';

beforeEach(() => {
  jest.useFakeTimers();
  // React logs whatever an error boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test.each([
  ['databaseDamaged', /damaged/],
  ['databaseNewer', /newer Kanbai/],
] as const)(
  '%s at start is named, and the file can be shared',
  async (code, cause) => {
    const store = createMemoryStore();
    jest.spyOn(store, 'open').mockRejectedValueOnce(new Refusal({code}));
    const services = testServices(store);
    await renderApp(services);
    expect(screen.getByText(cause)).toBeOnTheScreen();

    await tap(button('Share the data file'));
    expect(services.sharing.shareDatabase).toHaveBeenCalledTimes(1);

    await tap(button('Try again'));
    expect(screen.getByText('No events yet')).toBeOnTheScreen();
  },
);

test('damage found during a sale leads to the same screen', async () => {
  const store = createMemoryStore();
  const {eventId} = await setUpBooth(store, [itemDraft('Book')]);
  await store.saveOpenEventId(eventId);
  jest
    .spyOn(store, 'createSale')
    .mockRejectedValue(new Refusal({code: 'databaseDamaged'}));
  await renderApp(testServices(store));
  await tap(tile('Book'));
  await tap('paid-exact');
  expect(button('Share the data file')).toBeOnTheScreen();
});

test('unreadable settings do not keep the app shut', async () => {
  const services = testServices(createMemoryStore());
  await services.settingsStorage.setItem(
    'settings',
    '{"locale": "ja", "defaultMode": 7}',
  );
  await renderApp(services);
  expect(button('設定')).toBeOnTheScreen();
});
