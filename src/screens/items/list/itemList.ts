import type {ReactElement} from 'react';
import {StyleSheet, type FlatListProps} from 'react-native';
import type {SafeWindow} from '../../../components/useSafeWindow';
import {layout} from '../../../theme/layout';
import {boxScaleOf, GAP} from '../../../theme/metrics';

const ROW = {text: 62, padding: 18};
const NARROW = 350;

export interface RowHandlers {
  onOpen(itemId: string): void;
  onMenu(itemId: string): void;
}

export interface ItemListProps extends RowHandlers {
  itemIds: string[];
  header: ReactElement;
}

export function isNarrow({
  width,
  fontScale,
}: Omit<SafeWindow, 'height'>): boolean {
  return width / fontScale < NARROW;
}

/** Rows are all one height, so a list of any length is laid out without measuring. */
export function rowHeight(fontScale: number): number {
  return Math.ceil(ROW.text * boxScaleOf(fontScale)) + ROW.padding;
}

const styles = StyleSheet.create({underHeader: {paddingTop: 0}});
const CONTENT = [layout.page, layout.aboveFab, styles.underHeader];

export function keyOfRow(itemId: string): string {
  return itemId;
}

/** Draws only the rows near the view. */
export function windowedList({
  height,
  fontScale,
}: SafeWindow): Pick<
  FlatListProps<string>,
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
  | 'windowSize'
  | 'contentContainerStyle'
> {
  return {
    initialNumToRender: Math.floor(height / (rowHeight(fontScale) + GAP)),
    maxToRenderPerBatch: 6,
    windowSize: 5,
    contentContainerStyle: CONTENT,
  };
}
