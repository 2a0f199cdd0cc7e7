import {screen} from '@testing-library/react-native';
import {setUpBooth} from '../support/booth';
import {itemDraft} from '../support/builders';
import {createMemoryStore} from '../support/memoryStore';
import {renderApp, testServices} from './renderApp';
import {tap} from './steps';

/** Starts on the register of Winter market, which sells Book. Spring market sells Zine. */
export async function openFirstOfTwoEvents() {
  const store = createMemoryStore();
  const booth = await setUpBooth(store, [itemDraft('Book', {initialStock: 2})]);
  await setUpBooth(store, [itemDraft('Zine')], {
    id: 'spring',
    name: 'Spring market',
  });
  const services = testServices(store);
  await store.saveOpenEventId(booth.eventId);
  await renderApp(services);
  return {...services, store, booth};
}

export function openTab(name: string) {
  return tap(screen.getByRole('tab', {name: new RegExp(`^${name}`)}));
}
