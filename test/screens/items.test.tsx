import {act, fireEvent, screen} from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {Refusal, StorageFull} from '../../src/domain/errors';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {renderApp, testServices} from './renderApp';
import {button, tap} from './steps';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 10, 12)}));

async function openItems() {
  const store = createMemoryStore();
  const booth = await setUpBooth(store, [itemDraft('A'), itemDraft('B')]);
  const services = testServices(store);
  await store.saveOpenEventId(booth.eventId);
  await renderApp(services);
  await tap(screen.getByRole('tab', {name: 'Items'}));
  const added = async () => (await booth.snapshot()).items.slice(2);
  return {...services, store, added};
}

function fillIn(name: string, place = 0) {
  fireEvent.changeText(screen.getAllByLabelText('Name')[place]!, name);
  fireEvent.changeText(screen.getAllByLabelText('Price')[place]!, '500');
}

test('with photos denied, the item saves without one and Settings is offered', async () => {
  const {photoLibrary, system, added} = await openItems();
  photoLibrary.pick.mockRejectedValue(new Refusal({code: 'photosDenied'}));
  await tap(button('Add'));
  await tap(button('Choose photo'));
  expect(screen.getByText(/allowed to use your photos/)).toBeOnTheScreen();
  await tap(button('Open Settings'));
  expect(system.openAppSettings).toHaveBeenCalled();
  fillIn('Zine');
  await tap(button('Save'));
  expect(await added()).toMatchObject([{name: 'Zine', image: null}]);
});

test('a device with no camera leads to the library', async () => {
  const {camera, photoLibrary} = await openItems();
  camera.requestAccess.mockResolvedValue(true);
  photoLibrary.pick.mockResolvedValue(['a.jpg']);
  await tap(button('Add'));
  await tap(button('Take photo'));
  fireEvent(screen.UNSAFE_getByType(camera.Viewfinder), 'status', 'absent');
  expect(screen.getByText('This device has no camera')).toBeOnTheScreen();
  await tap(button('Choose photo'));
  expect(button('Remove the photo')).toBeOnTheScreen();
});

test('a full disk keeps a batch, and the retry saves it whole', async () => {
  const {store, images, photoLibrary, added} = await openItems();
  photoLibrary.pick.mockResolvedValue(['a.jpg', 'b.jpg']);
  images.setRoom(1);
  await tap(button('Add from photos'));
  fillIn('One');
  fillIn('Two', 1);
  images.setRoom(1);
  await tap(button('Try again'));
  store.setFull(true);
  await tap(button('Save'));
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(await added()).toEqual([]);

  store.setFull(false);
  await tap(button('Save'));
  const [first, second] = await images.list();
  expect(await added()).toMatchObject([
    {name: 'One', image: first},
    {name: 'Two', image: second},
  ]);
});

test('a dropped row stays put while it is saved, and returns if that fails', async () => {
  const {store} = await openItems();
  const order = () =>
    screen
      .getAllByTestId('item-row')
      .map(row => row.props.accessibilityLabel[0]);
  let fail!: (error: Error) => void;
  jest
    .spyOn(store, 'moveItem')
    .mockReturnValue(new Promise((_, reject) => (fail = reject)));
  const list = screen.UNSAFE_getByType(DraggableFlatList);
  await act(async () => {
    list.props.onDragEnd({from: 0, to: 1, data: ['B', 'A']});
  });
  expect(order()).toEqual(['B', 'A']);
  await act(async () => fail(new StorageFull()));
  expect(order()).toEqual(['A', 'B']);
});
