import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useDoubleTapGuard} from '../context/DoubleTapContext';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** The second tap of a double tap does nothing, whatever has moved under the finger. */
  once?: boolean;
}

/** Every tap in the app goes through this, so that the double-tap guard sees it. */
export function Touchable({
  once = false,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const guard = useDoubleTapGuard();
  const press = (event: GestureResponderEvent): void => {
    if (guard.drops(event.timeStamp)) {
      return;
    }
    if (once) {
      guard.arm();
    }
    onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={press}
      style={({pressed}) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({pressed: {opacity: 0.65}});
