import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {layout} from '../theme/layout';
import {
  createDoubleTapGuard,
  type DoubleTapGuard,
} from '../utils/doubleTapGuard';
import {useProvided} from './useProvided';

const DoubleTapContext = createContext<DoubleTapGuard | null>(null);

export function DoubleTapProvider({children}: PropsWithChildren): ReactElement {
  const [guard] = useState(createDoubleTapGuard);
  return (
    <View
      style={layout.fill}
      onStartShouldSetResponderCapture={event =>
        guard.noteTouch(event.nativeEvent)
      }>
      <DoubleTapContext value={guard}>{children}</DoubleTapContext>
    </View>
  );
}

export function useDoubleTapGuard(): DoubleTapGuard {
  return useProvided(DoubleTapContext);
}
