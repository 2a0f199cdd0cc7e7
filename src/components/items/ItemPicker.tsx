import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {found} from '../../domain/errors';
import {unitsOf} from '../../domain/lines';
import {offerOf, type Offer} from '../../domain/offer';
import {GUTTER} from '../../theme/metrics';
import type {Catalog, Item, Line} from '../../types/records';
import {Button} from '../Button';
import {EmptyState} from '../EmptyState';
import {Layer} from '../overlays/Layer';
import {Screen} from '../Screen';
import {useSafeWindow} from '../useSafeWindow';
import {ItemTile} from './ItemTile';
import {tileGrid} from './tileGrid';
import {TileList} from './TileList';

interface Props {
  title: string;
  /** Hidden ones are left out. */
  items: readonly Item[];
  /** The stock that the tiles show. */
  catalog: Catalog;
  /** The order being built. With it, the picker shows counts and a Done button. */
  lines?: readonly Line[];
  onPick(item: Item): void;
  onClose(): void;
}

/** Choosing items by picture, over the current screen. It is open while it is mounted. */
export function ItemPicker({
  title,
  items,
  catalog,
  lines,
  onPick,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const {width, height, fontScale} = useSafeWindow();
  const grid = tileGrid(width - 2 * GUTTER, fontScale);
  const itemIds = items.filter(item => !item.hidden).map(item => item.id);
  const offerFor = (itemId: string): Offer =>
    offerOf(found(catalog.get(itemId)), lines ?? [], catalog);
  const pick = (itemId: string): void => onPick(found(catalog.get(itemId)));
  const chosen = lines?.length
    ? t('common.dot') + t('common.units', {count: unitsOf(lines)})
    : '';
  return (
    <Layer aria-label={title} onRequestClose={onClose}>
      <Screen
        title={title}
        onBack={onClose}
        scroll={false}
        footer={
          lines && (
            <Button
              once
              large
              title={t('common.done') + chosen}
              onPress={onClose}
            />
          )
        }>
        {itemIds.length === 0 ? (
          <EmptyState
            icon="book-open-variant"
            title={t('common.nothingToPick')}
            hint={t('common.nothingToPickHint')}
          />
        ) : (
          <View style={styles.tiles}>
            <TileList
              itemIds={itemIds}
              columns={grid.columns}
              tileHeight={grid.height}
              viewHeight={height}
              renderTile={itemId => (
                <ItemTile
                  key={itemId}
                  offer={offerFor(itemId)}
                  size={grid}
                  onPick={pick}
                />
              )}
            />
          </View>
        )}
      </Screen>
    </Layer>
  );
}

const styles = StyleSheet.create({tiles: {flex: 1, paddingTop: GUTTER}});
