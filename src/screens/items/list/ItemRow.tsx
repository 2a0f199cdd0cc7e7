import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {Figure} from '../../../components/Figure';
import {ItemName} from '../../../components/items/ItemName';
import {ItemPicture} from '../../../components/items/ItemPicture';
import {Pill} from '../../../components/Pill';
import {leftLabel, reservedLabel} from '../../../components/stock/stockLabels';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import {isAdultOnly} from '../../../domain/cart';
import {
  isSet,
  ledgerOf,
  stockLevelOf,
  type StockLevel,
} from '../../../domain/stock';
import {formatPrice} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import {GAP, RADIUS, SHADOW, TEXT_SIZE} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import {formatCount} from '../../../utils/numbers';
import {isNarrow, rowHeight, type RowHandlers} from './itemList';

function StockLeft({
  left,
  level,
}: {
  left: number;
  level: StockLevel;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return level === 'soldOut' ? (
    <Text bold tone="danger">
      {t('common.soldOut')}
    </Text>
  ) : (
    <View style={styles.stock}>
      <Text size="tiny" tone="secondary">
        {t('items.stock.figures.left')}
      </Text>
      <Figure
        text={formatCount(left)}
        tone={level === 'plenty' ? 'text' : 'warning'}
        fontSize={TEXT_SIZE.title}
        maxWidth={56}
      />
    </View>
  );
}

interface Props extends RowHandlers {
  itemId: string;
  lifted?: boolean;
}

/** An item's card in the list. Its child, a control of its own, stands at the right. */
export function ItemRow({
  itemId,
  lifted = false,
  onOpen,
  onMenu,
  children,
}: PropsWithChildren<Props>): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {width, fontScale} = useWindowDimensions();
  const height = rowHeight(fontScale);
  const row = useBooth(
    useShallow(({catalog}) => {
      const item = catalog.get(itemId);
      return (
        item && {
          ...ledgerOf(item, catalog),
          item,
          level: stockLevelOf(item, catalog),
          adultOnly: isAdultOnly(itemId, catalog),
        }
      );
    }),
  );
  if (!row) {
    return null;
  }
  const {name, image, category} = row.item;
  const price = formatPrice(t, row.item.price);
  const age = row.adultOnly && t('common.adultOnly');
  const set = isSet(row.item) && t('items.list.set');
  const group = category && t(`common.category.${category}`);
  const stock =
    row.level === 'soldOut' ? t('common.soldOut') : leftLabel(t, row);
  const reserved = row.reserved > 0 && reservedLabel(t, row);
  return (
    <View style={[styles.card, {height}, lifted && styles.lifted]}>
      <Touchable
        once
        testID="item-row"
        aria-label={[name, price, stock, reserved, age, set, group]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onOpen(itemId)}
        onLongPress={() => onMenu(itemId)}
        style={[layout.row, styles.main]}>
        <ItemPicture
          name={name}
          image={image}
          width={isNarrow({width, fontScale}) ? 44 : 60}
          height={60}
        />
        <View style={layout.fill}>
          <View style={layout.row}>
            <View style={layout.fill}>
              <ItemName bold name={name} />
              <View style={styles.facts}>
                <Text style={styles.price}>{price}</Text>
                <View style={styles.pillSlot}>
                  <View style={styles.pills}>
                    <View style={styles.strut} />
                    {age && <Pill accent="danger" label={age} />}
                    {set && <Pill accent="success" label={set} />}
                    {group && <Pill label={group} />}
                  </View>
                </View>
              </View>
            </View>
            <StockLeft left={row.left} level={row.level} />
          </View>
          {reserved && (
            <Text size="small" tone="secondary" maxFontSizeMultiplier={1.1}>
              {reserved}
            </Text>
          )}
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    marginBottom: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  lifted: {boxShadow: SHADOW.floating},
  main: {flex: 1, gap: 10, paddingLeft: 10},
  facts: {flexDirection: 'row', gap: 2},
  price: {flexShrink: 0, paddingVertical: 1},
  // A pill that does not fit wraps out of sight, instead of being cut or squeezing the price.
  pillSlot: {flex: 1, overflow: 'hidden'},
  pills: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: 4,
  },
  strut: {height: 40},
  stock: {alignItems: 'flex-end'},
}));
