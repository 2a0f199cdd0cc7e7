import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {ItemLine} from '../../../components/items/ItemLine';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import {GAP, GUTTER, RADIUS, TOUCH} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {Item} from '../../../types/records';

interface Props {
  items: readonly Item[];
  horizontal: boolean;
  onPlace(item: Item): void;
}

/** The items with no rectangle. Tapping one places it without drawing. */
export function UnplacedList({
  items,
  horizontal,
  onPlace,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const hasItems = useBooth(booth => booth.items.some(item => !item.hidden));
  const whenNone = hasItems ? 'allPlaced' : 'noItems';
  const state = items.length > 0 ? 'unplaced' : whenNone;
  return (
    <View style={styles.list}>
      <View style={styles.inset}>
        <Text
          bold
          role="heading"
          tone={state === 'allPlaced' ? 'success' : 'text'}>
          {t(`menu.${state}.title`, {count: items.length})}
        </Text>
        <Text size="small" tone="secondary">
          {t(`menu.${state}.hint`)}
        </Text>
      </View>
      <FlatList
        key={String(horizontal)}
        horizontal={horizontal}
        data={items}
        renderItem={({item}) => (
          <Touchable
            once
            aria-label={t('menu.placeItem', {name: item.name})}
            onPress={() => onPlace(item)}
            style={[styles.item, horizontal ? styles.inRow : styles.inColumn]}>
            <ItemLine name={item.name} image={item.image} pictureSize={36}>
              <Icon name="plus" size={20} />
            </ItemLine>
          </Touchable>
        )}
        windowSize={5}
        contentContainerStyle={styles.inset}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  list: {flexShrink: 1, gap: GAP},
  inset: {paddingHorizontal: GUTTER},
  item: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingLeft: 5,
    paddingRight: GAP,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  inRow: {width: 220, marginRight: GAP},
  inColumn: {marginBottom: GAP},
}));
