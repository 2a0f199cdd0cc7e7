import {useEffect, useState} from 'react';
import {
  Keyboard,
  Platform,
  useWindowDimensions,
  type KeyboardEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** With less than this above the keyboard, a title and a footer would leave no room for the field. */
const ROOM_FOR_TITLE = 240;

interface KeyboardSpace {
  /** How much of the window it covers, from the bottom edge. */
  height: number;
  crowded: boolean;
}

/** Unlike KeyboardAvoidingView, this knows of a keyboard that was up already, as after "Save and add another". */
export function useKeyboard(): KeyboardSpace {
  const windowHeight = useWindowDimensions().height;
  const {bottom} = useSafeAreaInsets();
  const [reported, setReported] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  useEffect(() => {
    const show = ({endCoordinates}: KeyboardEvent): void =>
      setReported(endCoordinates.height);
    const hide = (): void => setReported(0);
    const listeners = [
      Keyboard.addListener('keyboardWillShow', show),
      Keyboard.addListener('keyboardDidShow', show),
      Keyboard.addListener('keyboardWillHide', hide),
      Keyboard.addListener('keyboardDidHide', hide),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  if (reported <= 0) {
    return {height: 0, crowded: false};
  }
  // Android leaves out the navigation bar under the keys.
  const height = reported + (Platform.OS === 'android' ? bottom : 0);
  return {height, crowded: windowHeight - height < ROOM_FOR_TITLE};
}
