import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Chips} from '../../components/Chips';
import {ItemTile} from '../../components/items/ItemTile';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {tileGrid, type TileSize} from '../../components/items/tileGrid';
import {TileList} from '../../components/items/TileList';
import {useBooth} from '../../context/BoothContext';
import {useOffer} from '../../context/useOffer';
import {GAP, GUTTER} from '../../theme/metrics';
import {CATEGORIES, type Category, type Item} from '../../types/records';
import {OFFER_ROW_HEIGHT, OfferRow} from './OfferRow';

interface EntryProps extends OfferHandlers {
  itemId: string;
  /** Null for a row of the list. */
  size: TileSize | null;
}

const ShelfEntry = memo(function Entry({
  itemId,
  size,
  ...handlers
}: EntryProps): ReactElement | null {
  const offer = useOffer(itemId);
  if (!offer) {
    return null;
  }
  return size ? (
    <ItemTile {...handlers} testID="tile" offer={offer} size={size} />
  ) : (
    <OfferRow {...handlers} offer={offer} />
  );
});

interface Props extends OfferHandlers {
  mode: 'grid' | 'list';
  width: number;
  height: number;
}

function idsIn(category: Category | null, items: readonly Item[]): string[] {
  return items
    .filter(
      item => !item.hidden && (category === null || item.category === category),
    )
    .map(item => item.id);
}

/** The items for sale, as tiles or rows, with a category filter once they no longer fit. */
export function Shelf({
  mode,
  width,
  height,
  onPick,
  onAdjust,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const grid = useMemo(
    () => (mode === 'grid' ? tileGrid(width - 2 * GUTTER, fontScale) : null),
    [fontScale, mode, width],
  );
  const columns = grid?.columns ?? 1;
  const tileHeight = grid?.height ?? OFFER_ROW_HEIGHT;
  const capacity = columns * Math.round(height / (tileHeight + GAP));

  const categories = useBooth(
    useShallow(({items}) => {
      const all = idsIn(null, items).length;
      const narrows = (category: Category): boolean =>
        ![0, all].includes(idsIn(category, items).length);
      return all > capacity ? CATEGORIES.filter(narrows) : [];
    }),
  );
  const [wanted, setWanted] = useState<Category | null>(null);
  const category = categories.find(candidate => candidate === wanted) ?? null;
  const itemIds = useBooth(useShallow(({items}) => idsIn(category, items)));
  const renderTile = useCallback(
    (itemId: string) => (
      <ShelfEntry
        key={itemId}
        itemId={itemId}
        size={grid}
        onPick={onPick}
        onAdjust={onAdjust}
      />
    ),
    [grid, onAdjust, onPick],
  );

  return (
    <>
      {categories.length > 0 && (
        <View style={styles.filter}>
          <Chips
            label={t('register.category')}
            options={[
              {value: null, label: t('common.all')},
              ...categories.map(value => ({
                value,
                label: t(`common.category.${value}`),
              })),
            ]}
            value={category}
            onChange={setWanted}
          />
        </View>
      )}
      <TileList
        key={`${mode} ${category}`}
        itemIds={itemIds}
        columns={columns}
        tileHeight={tileHeight}
        viewHeight={height}
        renderTile={renderTile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: {paddingHorizontal: GUTTER, paddingBottom: GAP},
});
