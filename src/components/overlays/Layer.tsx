import {
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  type PropsWithChildren,
} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useLayers} from '../../context/LayerContext';
import {useServices} from '../../context/ServicesContext';

interface Props {
  'aria-label'?: string;
  /** Android's back button. */
  onRequestClose(): void;
}

/**
 * Draws its children over the whole app while it is mounted. Unlike a native Modal it stacks freely,
 * stays under toasts, and never competes with the share sheet or a picker on iOS.
 * The children see the app's providers, but not those of the screen that opened it.
 */
export function Layer({
  'aria-label': label,
  onRequestClose,
  children,
}: PropsWithChildren<Props>): null {
  const id = useId();
  const layers = useLayers();
  const {system} = useServices();
  const requestClose = useEffectEvent(onRequestClose);

  useLayoutEffect(() => {
    layers.put(
      id,
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        // Flattened away, it would never hear VoiceOver's escape gesture.
        collapsable={false}
        style={StyleSheet.absoluteFill}>
        {children}
      </View>,
    );
  }, [children, id, label, layers, onRequestClose]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => layers.remove(id);
  }, [id, layers]);
  useEffect(() => system.interceptBack(() => requestClose()), [system]);
  return null;
}
