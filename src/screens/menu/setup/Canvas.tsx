import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {Touchable} from '../../../components/Touchable';
import {fitWithin, type Size} from '../../../domain/hotspots';
import {layout} from '../../../theme/layout';
import type {Hotspot, StoredImage} from '../../../types/records';
import {mapValues} from '../../../utils/collections';
import {frameOf} from '../frame';
import {MenuPicture} from '../MenuPicture';
import {Outline} from '../Outline';
import {DraftSpot} from './DraftSpot';
import {Handles} from './Handles';
import {useRectDrag, type Drag} from './useRectDrag';

/** Room for the handles of a rectangle at the image's edge. */
const MARGIN = 20;

interface Props {
  image: StoredImage;
  stack: readonly Hotspot[];
  selected: Hotspot | null;
  onSelect(id: string | null): void;
  onDrop(drag: Drag): void;
  onMissing(name: string): void;
}

/** The menu image, on which rectangles are drawn, moved and resized. */
export function Canvas({
  image,
  stack,
  selected,
  onSelect,
  onDrop,
  onMissing,
}: Props): ReactElement {
  const [area, setArea] = useState<Size>({width: 0, height: 0});
  const picture = useMemo(
    () =>
      fitWithin(
        image,
        mapValues(area, side => side - 2 * MARGIN),
      ),
    [area, image],
  );
  const {gesture, drag} = useRectDrag({area, picture, selected, onDrop});
  const held =
    selected && drag?.kind === 'adjust'
      ? {...selected, ...drag.rect}
      : selected;
  const sketch = drag?.kind === 'draw' && frameOf(drag.rect, picture);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({nativeEvent}) => setArea(nativeEvent.layout)}
        style={[layout.center, styles.area]}>
        {picture.width > 0 && (
          <View style={picture}>
            <MenuPicture {...picture} name={image.name} onMissing={onMissing} />
            <Touchable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={() => onSelect(null)}
              style={StyleSheet.absoluteFill}
            />
            {stack.map(hotspot => (
              <DraftSpot
                key={hotspot.id}
                hotspot={hotspot.id === held?.id ? held : hotspot}
                picture={picture}
                selected={hotspot.id === held?.id}
                onSelect={onSelect}
              />
            ))}
            {sketch ? (
              <View style={sketch}>
                <Outline
                  width={sketch.width}
                  height={sketch.height}
                  look="bold"
                />
              </View>
            ) : null}
            {held && <Handles rect={held} picture={picture} />}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({area: {flex: 1, overflow: 'hidden'}});
