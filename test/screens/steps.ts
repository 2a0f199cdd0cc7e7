import {fireEvent, screen} from '@testing-library/react-native';
import {pass} from './renderApp';

type Target = ReturnType<typeof screen.getByTestId>;

/** Presses without waiting for anything that the press started. */
export function press(target: Target) {
  fireEvent.press(target, {
    nativeEvent: {pageX: 100, pageY: 200},
    timeStamp: Date.now(),
  });
}

export async function tap(target: Target | string) {
  press(typeof target === 'string' ? screen.getByTestId(target) : target);
  await pass();
}

export function tile(name: string) {
  return screen.getByRole('button', {name: new RegExp(`^${name}, `)});
}

export function button(name: string | RegExp) {
  return screen.getByRole('button', {name});
}
