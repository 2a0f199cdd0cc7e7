import {memo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {EventSummary} from '../../types/booth';
import {EventCard} from './EventCard';
import {
  eventChoices,
  type EventAction,
  type EventActor,
} from './useEventActions';

const SWIPE_ACTIONS: readonly EventAction[] = ['edit', 'duplicate', 'delete'];
const ACTION_WIDTH = 84;

function SwipeButtons({
  onChoose,
}: {
  onChoose(action: EventAction): void;
}): ReactElement[] {
  const {t} = useTranslation();
  const styles = useStyles();
  return eventChoices(t)
    .filter(({value}) => SWIPE_ACTIONS.includes(value))
    .map(({value, label, icon, destructive}) => {
      const tone = destructive ? 'onPrimary' : 'primary';
      return (
        <Touchable
          once
          key={value}
          onPress={() => onChoose(value)}
          style={[layout.fill, layout.center, destructive && styles.danger]}>
          {icon && <Icon name={icon} tone={tone} />}
          <Text bold size="small" tone={tone} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      );
    });
}

interface Props {
  event: EventSummary;
  isToday: boolean;
  onAction: EventActor;
}

/** The buttons behind the card exist only during a swipe. Screen readers reach the same actions by its menu. */
export const EventRow = memo(function Row({
  event,
  isToday,
  onAction,
}: Props): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  const choose = (action: EventAction): void => {
    swipeable.current?.close();
    onAction(action, event);
  };
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableWillOpen={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.actions}>
          {swiped && <SwipeButtons onChoose={choose} />}
        </View>
      )}>
      <EventCard
        event={event}
        isToday={isToday}
        disabled={swiped}
        onAction={onAction}
      />
    </Swipeable>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    marginBottom: 10,
    borderRadius: RADIUS,
    backgroundColor: colors.primarySoft,
    boxShadow: SHADOW.card,
  },
  actions: {width: SWIPE_ACTIONS.length * ACTION_WIDTH, flexDirection: 'row'},
  danger: {backgroundColor: colors.danger},
}));
