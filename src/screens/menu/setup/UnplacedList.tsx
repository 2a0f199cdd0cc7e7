import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {GAP, GUTTER} from '../../../theme/metrics';
import type {Item} from '../../../types/records';
import {ItemChip} from './ItemChip';

interface Props {
  items: readonly Item[];
  horizontal: boolean;
  onPlace(item: Item): void;
}

/** The items with no rectangle. Tapping one places it without drawing. */
export function UnplacedList({
  items,
  horizontal,
  onPlace,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hasItems = useBooth(booth => booth.items.some(item => !item.hidden));
  const whenNone = hasItems ? 'allPlaced' : 'noItems';
  const state = items.length > 0 ? 'unplaced' : whenNone;
  return (
    <View style={styles.list}>
      <View style={styles.inset}>
        <Text
          bold
          role="heading"
          tone={state === 'allPlaced' ? 'success' : 'text'}>
          {t(`menu.${state}.title`, {count: items.length})}
        </Text>
        <Text size="small" tone="secondary">
          {t(`menu.${state}.hint`)}
        </Text>
      </View>
      <FlatList
        key={String(horizontal)}
        horizontal={horizontal}
        data={items}
        renderItem={({item}) => (
          <ItemChip
            item={item}
            icon="plus"
            aria-label={t('menu.placeItem', {name: item.name})}
            onPress={() => onPlace(item)}
            style={horizontal ? styles.inRow : styles.inColumn}
          />
        )}
        windowSize={5}
        contentContainerStyle={styles.inset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flexShrink: 1, gap: GAP},
  inset: {paddingHorizontal: GUTTER},
  inRow: {width: 196, marginRight: GAP},
  inColumn: {marginBottom: GAP},
});
