import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type GestureResponderEvent} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import {layout} from '../../../theme/layout';
import {TOUCH} from '../../../theme/metrics';

const TAP_SLOP = 10;
/** Without it a browser scrolls instead of dragging. Phones ignore it. */
const NO_SCROLL = {touchAction: 'none'};

interface Props {
  itemId: string;
  onDrag(): void;
  /** A tap is the way to reorder without dragging. */
  onTap(itemId: string): void;
}

export function DragHandle({itemId, onDrag, onTap}: Props): ReactElement {
  const {t} = useTranslation();
  const name = useBooth(booth => booth.catalog.get(itemId)?.name);
  const grabbedAt = useRef<number | null>(null);

  const grab = ({nativeEvent}: GestureResponderEvent): void => {
    // With no finger down, as with a key press, nothing would end the drag.
    grabbedAt.current = nativeEvent.touches?.length ? nativeEvent.pageY : null;
    if (grabbedAt.current !== null) {
      onDrag();
    }
  };
  const release = ({nativeEvent: {pageY}}: GestureResponderEvent): void => {
    const from = grabbedAt.current;
    grabbedAt.current = null;
    if (from === null || !(Math.abs(pageY - from) > TAP_SLOP)) {
      onTap(itemId);
    }
  };

  return (
    <Touchable
      aria-label={t('items.list.reorder', {name})}
      onPressIn={grab}
      onPress={release}
      style={[layout.center, styles.handle]}>
      <Icon name="drag-horizontal-variant" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The list turns touches off for its rows once one is held, which would swallow the tap.
  handle: {...NO_SCROLL, width: TOUCH, pointerEvents: 'auto'},
});
