import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Chips} from '../../components/Chips';
import {ItemTile} from '../../components/items/ItemTile';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {tileGrid, type TileSize} from '../../components/items/tileGrid';
import {TileList} from '../../components/items/TileList';
import {ModeSwitch} from '../../components/ModeSwitch';
import {useSetting} from '../../context/SettingsContext';
import {useOffer} from '../../context/useOffer';
import {layout} from '../../theme/layout';
import {GAP, GUTTER, TOUCH} from '../../theme/metrics';
import {MenuRegister} from '../menu/MenuRegister';
import {OFFER_ROW_HEIGHT, OfferRow} from './OfferRow';
import {useCategoryFilter} from './useCategoryFilter';

interface EntryProps extends OfferHandlers {
  itemId: string;
  /** Null for a row of the list. */
  size: TileSize | null;
}

const CounterEntry = memo(function Entry({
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
  width: number;
  /** Below the mode switch. */
  height: number;
  short: boolean;
}

/** The items for sale, in the mode that the operator picks. */
export function Counter({
  width,
  height,
  short,
  onPick,
  onAdjust,
}: Props): ReactElement {
  const [mode, setMode] = useState(useSetting('defaultMode'));
  const {fontScale} = useWindowDimensions();
  const grid = useMemo(
    () =>
      mode === 'grid'
        ? tileGrid(width - 2 * GUTTER, fontScale, height - GAP)
        : null,
    [fontScale, height, mode, width],
  );
  const columns = grid?.columns ?? 1;
  const tileHeight = grid?.height ?? OFFER_ROW_HEIGHT;
  const {itemIds, choice} = useCategoryFilter(
    mode === 'menu'
      ? Infinity
      : columns * Math.round(height / (tileHeight + GAP)),
  );
  const oneRow = short && choice !== null;
  const renderTile = useCallback(
    (itemId: string) => (
      <CounterEntry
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
      <View style={[styles.tools, oneRow && layout.row]}>
        <View style={oneRow && styles.modeIcons}>
          <ModeSwitch value={mode} onChange={setMode} iconsOnly={oneRow} />
        </View>
        {choice && (
          <View style={oneRow && layout.fill}>
            <Chips {...choice} />
          </View>
        )}
      </View>
      {mode === 'menu' ? (
        <MenuRegister
          width={width}
          height={height}
          onPick={onPick}
          onAdjust={onAdjust}
        />
      ) : (
        <TileList
          key={`${mode} ${choice?.value ?? ''}`}
          itemIds={itemIds}
          columns={columns}
          tileHeight={tileHeight}
          viewHeight={height}
          renderTile={renderTile}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tools: {gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP},
  modeIcons: {width: 3 * TOUCH + 2},
});
