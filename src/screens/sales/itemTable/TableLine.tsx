import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../../theme/layout';
import type {ItemColumns} from './itemColumns';

interface Props extends ItemColumns {
  name: ReactElement;
  sold: ReactElement;
  revenue: ReactElement;
  left: ReactElement;
}

/** Lines up the headings and every row on the same columns. */
export function TableLine({
  name,
  sold,
  revenue,
  left,
  soldWidth,
  revenueWidth,
  leftWidth,
  stacked,
}: Props): ReactElement {
  return (
    <View style={styles.line}>
      <View style={stacked ? styles.ownLine : layout.fill}>{name}</View>
      <View style={[styles.figure, {minWidth: soldWidth}]}>{sold}</View>
      <View style={[styles.figure, {minWidth: revenueWidth}]}>{revenue}</View>
      <View style={[styles.figure, {minWidth: leftWidth}]}>{left}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  ownLine: {width: '100%'},
  figure: {alignItems: 'flex-end'},
});
