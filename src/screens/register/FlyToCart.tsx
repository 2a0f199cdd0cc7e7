import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet} from 'react-native';
import Animated from 'react-native-reanimated';
import {ItemPicture} from '../../components/items/ItemPicture';
import {afterPaint} from '../../utils/afterPaint';

const SIZE = 56;
const DURATION_MS = 380;

export interface Point {
  x: number;
  y: number;
}

export interface Flight {
  name: string;
  image: string | null;
  from: Point;
}

export interface Launcher {
  launch(flight: Flight): void;
}

/** A small copy of the item that flies from the finger to the cart. Points are within the register. */
export function FlyToCart({
  to,
  ref,
}: {
  to: Point;
  ref: Ref<Launcher>;
}): ReactElement | null {
  const [flight, setFlight] = useState<(Flight & {key: number}) | null>(null);
  useImperativeHandle(
    ref,
    () => ({
      // A frame late, so that the new total never waits for the decoration.
      launch: next =>
        afterPaint(() =>
          setFlight(last => ({...next, key: (last?.key ?? 0) + 1})),
        ),
    }),
    [],
  );
  useEffect(() => {
    const landing = flight && setTimeout(() => setFlight(null), DURATION_MS);
    return () => clearTimeout(landing ?? undefined);
  }, [flight]);
  if (!flight) {
    return null;
  }
  const {key, name, image, from} = flight;
  const path = {
    from: {
      opacity: 1,
      transform: [{translateX: from.x}, {translateY: from.y}, {scale: 1.2}],
    },
    to: {
      opacity: 0.4,
      transform: [{translateX: to.x}, {translateY: to.y}, {scale: 0.35}],
    },
  };
  return (
    <Animated.View
      key={key}
      testID="fly-to-cart"
      style={[styles.flyer, MOTION, {animationName: path}]}>
      <ItemPicture name={name} image={image} width={SIZE} radius={12} />
    </Animated.View>
  );
}

const MOTION = {
  animationDuration: DURATION_MS,
  animationTimingFunction: 'ease-in',
  animationFillMode: 'both',
} as const;

const styles = StyleSheet.create({
  flyer: {
    position: 'absolute',
    top: -SIZE / 2,
    left: -SIZE / 2,
    pointerEvents: 'none',
  },
});
