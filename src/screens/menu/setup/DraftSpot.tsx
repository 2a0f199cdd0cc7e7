import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemName} from '../../../components/items/ItemName';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import type {Size} from '../../../domain/hotspots';
import type {Hotspot} from '../../../types/records';
import {frameOf} from '../frame';
import {INK, Outline} from '../Outline';
import {describeRect} from './describeRect';

interface Props {
  hotspot: Hotspot;
  picture: Size;
  selected: boolean;
  onSelect(id: string): void;
}

/** A rectangle in setup, tagged with its item's name. */
export const DraftSpot = memo(function Spot({
  hotspot,
  picture,
  selected,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation();
  const name = useBooth(({catalog}) => catalog.get(hotspot.itemId)?.name ?? '');
  const frame = frameOf(hotspot, picture);
  return (
    <Touchable
      aria-label={t('menu.rectangle', {name, place: describeRect(t, hotspot)})}
      onPress={() => onSelect(hotspot.id)}
      style={frame}>
      <Outline
        width={frame.width}
        height={frame.height}
        look={selected ? 'bold' : 'plain'}
      />
      <View style={styles.inside}>
        <View style={styles.tag}>
          <ItemName bold name={name} size="tiny" tone="onToast" />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  inside: {
    flex: 1,
    alignItems: 'flex-start',
    margin: 2,
    borderRadius: 6,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderBottomRightRadius: 6,
    backgroundColor: INK,
  },
});
