import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import DraggableFlatList, {
  type DraggableFlatListProps,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type {FlatList} from 'react-native-gesture-handler';
import {useSafeWindow} from '../../../components/useSafeWindow';
import {useBooth} from '../../../context/BoothContext';
import {useServices} from '../../../context/ServicesContext';
import {layout} from '../../../theme/layout';
import {GAP, GUTTER, READABLE_WIDTH, TOUCH} from '../../../theme/metrics';
import {DragHandle} from './DragHandle';
import {
  keyOfRow,
  rowHeight,
  windowedList,
  type ItemListProps,
} from './itemList';
import {ItemRow} from './ItemRow';
import {useEdgeScroll} from './useEdgeScroll';
import {useReorder} from './useReorder';

type DragValues = Parameters<
  NonNullable<DraggableFlatListProps<string>['onAnimValInit']>
>[0];

/** The order is saved once the row has settled, so it settles fast. */
const SPRING = {mass: 0.2, stiffness: 400, damping: 18, energyThreshold: 1e-4};
/** Half of what starts a scroll on a phone, so that the drag gets there first. */
const DRAG_SLOP = 4;
/** The list has to see the touch begin before it can see it end. */
const LET_GO_MS = 100;

export function SortableItemList({
  itemIds,
  header,
  onOpen,
  onMenu,
}: ItemListProps): ReactElement {
  const {haptics} = useServices();
  const safeWindow = useSafeWindow();
  const {order, drop, askWhere} = useReorder(itemIds);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [dragging, setDragging] = useState(false);
  const scrollEdge = useEdgeScroll(dragging);
  const dragValues = useRef<DragValues>(null);
  const length = rowHeight(safeWindow.fontScale) + GAP;
  const margin = Math.max(0, safeWindow.width - READABLE_WIDTH) / 2 + GUTTER;

  // New items go last, where they would otherwise arrive unseen.
  const list = useRef<FlatList<string>>(null);
  const itemCount = useBooth(({items}) => items.length);
  const seenCount = useRef(itemCount);
  useEffect(() => {
    const added = itemCount - seenCount.current;
    seenCount.current = itemCount;
    if (added > 0) {
      const index = Math.max(0, order.length - added);
      list.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  }, [itemCount, order.length]);

  const renderRow = useCallback<RenderItem<string>>(
    ({item, drag, isActive}) => (
      <ItemRow itemId={item} lifted={isActive} onOpen={onOpen} onMenu={onMenu}>
        <DragHandle itemId={item} onDrag={drag} onTap={askWhere} />
      </ItemRow>
    ),
    [askWhere, onMenu, onOpen],
  );

  return (
    <DraggableFlatList
      {...windowedList(safeWindow)}
      ref={list}
      testID="item-list"
      containerStyle={layout.fill}
      data={order}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        length,
        offset: headerHeight + length * index,
        index,
      })}
      ListHeaderComponent={
        <View
          onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}>
          {header}
        </View>
      }
      // Only the column of handles drags. The rest of a row scrolls.
      dragHitSlop={{right: -margin, width: TOUCH}}
      activationDistance={DRAG_SLOP}
      // A flick from a handle scrolls all the same. The list would then hold the row, and take no more touches.
      onScrollBeginDrag={() =>
        setTimeout(
          () => dragValues.current?.isTouchActiveNative.set(false),
          LET_GO_MS,
        )
      }
      autoscrollThreshold={scrollEdge}
      animationConfig={SPRING}
      // The list clears these only when its order changes. Left as they are, they throw off the next drag.
      onAnimValInit={values => {
        dragValues.current = values;
      }}
      onDragBegin={() => {
        dragValues.current?.touchTranslate.set(0);
        setDragging(true);
        haptics.play('tap');
      }}
      onDragEnd={drag => {
        if (drag.from === drag.to) {
          dragValues.current?.activeIndexAnim.set(-1);
        }
        setDragging(false);
        drop(drag);
      }}
    />
  );
}
