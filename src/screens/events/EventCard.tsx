import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ItemName} from '../../components/items/ItemName';
import {ItemPicture} from '../../components/items/ItemPicture';
import {Pill} from '../../components/Pill';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatDay} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {CARD_PADDING, GAP, GUTTER, TOUCH} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {EventSummary} from '../../types/booth';
import {formatCount, formatYen} from '../../utils/numbers';
import type {EventActor} from './useEventActions';

const COVER = 36;

interface Props {
  event: EventSummary;
  isToday: boolean;
  disabled: boolean;
  onAction: EventActor;
}

export function EventCard({
  event,
  isToday,
  disabled,
  onAction,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, covers, itemCount} = event;
  const details = [
    formatDay(t, event.date, 'full'),
    event.boothLabel,
    event.venue,
  ]
    .filter(Boolean)
    .join(t('common.dot'));
  const sold = t('events.sold', {units: formatCount(event.units)});
  const revenue = formatYen(event.revenue);
  return (
    <View style={styles.card}>
      <Touchable
        once
        disabled={disabled}
        aria-label={[name, isToday && t('events.today'), details, sold, revenue]
          .filter(Boolean)
          .join(t('common.listSeparator'))}
        onPress={() => onAction('open', event)}
        style={styles.body}>
        <View style={[layout.row, styles.heading]}>
          <ItemName bold size="large" name={name} />
          {isToday && <Pill label={t('events.today')} />}
        </View>
        <Text size="small" tone="secondary" numberOfLines={2}>
          {details}
        </Text>
        <View style={[layout.row, styles.results]}>
          <View style={[layout.row, styles.covers]}>
            {covers.map((image, index) => (
              <ItemPicture
                key={index}
                name={name}
                image={image}
                width={COVER}
              />
            ))}
            {covers.length === 0 && (
              <Text size="small" tone="secondary" numberOfLines={1}>
                {itemCount > 0
                  ? t('events.kinds', {count: itemCount})
                  : t('events.noItems')}
              </Text>
            )}
          </View>
          <Text size="small" tone="secondary">
            {sold}
          </Text>
          <Text bold size="title">
            {revenue}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        tone="secondary"
        label={t('events.actions', {name})}
        onPress={() => onAction('menu', event)}
        style={styles.menu}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {backgroundColor: colors.card},
  body: {paddingHorizontal: CARD_PADDING, paddingVertical: GUTTER},
  heading: {justifyContent: 'space-between', marginRight: TOUCH - CARD_PADDING},
  results: {
    marginTop: GAP,
    paddingTop: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // A cover that leaves no room for the amount wraps out of sight.
  covers: {
    flex: 1,
    height: COVER,
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 4,
    overflow: 'hidden',
  },
  menu: {position: 'absolute', top: 0, right: 0},
}));
