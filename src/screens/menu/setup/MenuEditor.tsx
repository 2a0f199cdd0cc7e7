import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemPicker} from '../../../components/items/ItemPicker';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {useBooth} from '../../../context/BoothContext';
import {
  stackHotspots,
  unplacedItems,
  vacantRect,
} from '../../../domain/hotspots';
import {layout} from '../../../theme/layout';
import {boxScaleOf, GAP, GUTTER, READABLE_WIDTH} from '../../../theme/metrics';
import type {Hotspot, Item, StoredImage} from '../../../types/records';
import {indexById} from '../../../utils/collections';
import {newId} from '../../../utils/newId';
import {Canvas} from './Canvas';
import {SpotTools} from './SpotTools';
import {UnplacedList} from './UnplacedList';
import type {Drag} from './useRectDrag';

const PANEL = {width: 320, height: 104};

interface Props {
  image: StoredImage;
  hotspots: readonly Hotspot[];
  saveButton: ReactElement;
  onChange(hotspots: readonly Hotspot[]): void;
  onMissing(name: string): void;
}

/** The image with a panel below or beside it. The panel keeps its size, so a selection never moves the image. */
export function MenuEditor({
  image,
  hotspots,
  saveButton,
  onChange,
  onMissing,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, height, fontScale} = useSafeWindow();
  const items = useBooth(booth => booth.items);
  const catalog = useBooth(booth => booth.catalog);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [assigning, setAssigning] = useState<Omit<Hotspot, 'itemId'> | null>(
    null,
  );
  const selected = hotspots.find(({id}) => id === selectedId) ?? null;
  const unplaced = unplacedItems(items, hotspots);
  const upright = height >= width;
  const minHeight = PANEL.height * boxScaleOf(fontScale);

  const put = (hotspot: Hotspot): void =>
    onChange([...indexById([...hotspots, hotspot]).values()]);

  const drop = ({kind, rect}: Drag): void => {
    if (selected && kind === 'adjust') {
      put({...selected, ...rect});
    } else {
      // A new rectangle stays unselected, or its handles would catch the start of its neighbour.
      setSelectedId(null);
      setAssigning({id: newId(), ...rect});
    }
  };

  const place = (item: Item): void => {
    const id = newId();
    put({id, itemId: item.id, ...vacantRect(hotspots)});
    setSelectedId(id);
  };

  return (
    <View style={[layout.fill, !upright && styles.sideBySide]}>
      <Canvas
        image={image}
        stack={stackHotspots(hotspots, catalog)}
        selected={selected}
        onSelect={setSelectedId}
        onDrop={drop}
        onMissing={onMissing}
      />
      <View style={upright ? styles.below : styles.beside}>
        <View style={upright ? {minHeight} : layout.fill}>
          {selected ? (
            <SpotTools
              hotspot={selected}
              onAdjust={rect => put({...selected, ...rect})}
              onReassign={() => setAssigning(selected)}
              onDelete={() =>
                onChange(hotspots.filter(other => other !== selected))
              }
              onDone={() => setSelectedId(null)}
            />
          ) : (
            <UnplacedList
              items={unplaced}
              horizontal={upright}
              onPlace={place}
            />
          )}
        </View>
        <View style={styles.footer}>{saveButton}</View>
      </View>
      {assigning && (
        <ItemPicker
          title={t('menu.whichItem')}
          items={[...new Set([...unplaced, ...items])]}
          catalog={catalog}
          onPick={item => {
            put({...assigning, itemId: item.id});
            setAssigning(null);
          }}
          onClose={() => setAssigning(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: {flexDirection: 'row'},
  below: {width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center'},
  beside: {width: PANEL.width, paddingTop: GUTTER},
  footer: {padding: GUTTER, paddingTop: GAP},
});
