import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ItemTile} from '../../components/items/ItemTile';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {TileList} from '../../components/items/TileList';
import {useOffer} from '../../context/useOffer';
import {GAP, GUTTER} from '../../theme/metrics';
import type {StripLayout} from './menuLayout';
import {OfferCard} from './OfferCard';

const StripEntry = memo(function Entry({
  itemId,
  tile,
  ...handlers
}: OfferHandlers & {
  itemId: string;
  tile: StripLayout['tile'];
}): ReactElement | null {
  const offer = useOffer(itemId);
  if (!offer) {
    return null;
  }
  return 'pictureHeight' in tile ? (
    <ItemTile {...handlers} testID="tile" offer={offer} size={tile} />
  ) : (
    <OfferCard {...handlers} offer={offer} size={tile} />
  );
});

/** The items that have no rectangle, so that everything can be sold without leaving the menu. */
export function OfferStrip({
  itemIds,
  edge,
  tile,
  ...handlers
}: OfferHandlers & StripLayout & {itemIds: readonly string[]}): ReactElement {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const entry = (itemId: string): ReactElement => (
    <StripEntry key={itemId} {...handlers} itemId={itemId} tile={tile} />
  );
  return (
    <View
      role="group"
      aria-label={t('menu.strip')}
      style={edge === 'side' && {width: tile.width + 2 * GUTTER}}>
      {edge === 'side' ? (
        <TileList
          itemIds={itemIds}
          columns={1}
          tileHeight={tile.height}
          viewHeight={height}
          renderTile={entry}
        />
      ) : (
        <FlatList
          horizontal
          data={itemIds}
          keyExtractor={itemId => itemId}
          renderItem={({item}) => (
            <View style={styles.cell}>{entry(item)}</View>
          )}
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={styles.row}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingLeft: GUTTER, paddingRight: GUTTER - GAP},
  cell: {paddingRight: GAP, paddingBottom: GAP},
});
