import {useCallback, useMemo, type ReactElement} from 'react';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {GAP, GUTTER} from '../../theme/metrics';
import {chunk} from '../../utils/collections';

interface Props {
  itemIds: readonly string[];
  columns: number;
  tileHeight: number;
  /** Enough rows for this height are drawn at once. The rest follow. */
  viewHeight: number;
  renderTile(itemId: string): ReactElement;
}

/** Rows of equal tiles. Only those near the view are drawn, so 500 items cost what 30 do. */
export function TileList({
  itemIds,
  columns,
  tileHeight,
  viewHeight,
  renderTile,
}: Props): ReactElement {
  const rows = useMemo(() => chunk(itemIds, columns), [itemIds, columns]);
  const length = tileHeight + GAP;
  const renderRow = useCallback<ListRenderItem<string[]>>(
    ({item: row}) => <View style={styles.row}>{row.map(renderTile)}</View>,
    [renderTile],
  );
  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({length, offset: length * index, index})}
      initialNumToRender={Math.ceil(viewHeight / length)}
      maxToRenderPerBatch={2}
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GAP,
  },
});
