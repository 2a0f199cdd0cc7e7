import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {layout} from '../../theme/layout';
import {useListCard} from '../../components/listCard';

interface Props<Row> {
  rows: readonly Row[];
  header: ReactElement;
  empty: ReactElement;
  renderRow(row: Row): ReactElement;
}

/** A long list that looks like one card. */
export function CardList<Row extends {id: string}>({
  rows,
  header,
  empty,
  renderRow,
}: Props<Row>): ReactElement {
  const card = useListCard();
  return (
    <FlatList
      data={rows}
      renderItem={({item, index}) => (
        <View
          style={[
            card.slice,
            index === 0 && card.top,
            index === rows.length - 1 && card.bottom,
          ]}>
          <View style={index > 0 && card.ruled}>{renderRow(item)}</View>
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      windowSize={5}
      contentContainerStyle={[layout.page, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  header: {gap: 10, marginBottom: 10},
});
