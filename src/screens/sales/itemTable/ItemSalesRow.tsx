import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemName} from '../../../components/items/ItemName';
import {Text} from '../../../components/Text';
import {isSet} from '../../../domain/stock';
import {GAP} from '../../../theme/metrics';
import type {Item} from '../../../types/records';
import {formatCount, formatYen} from '../../../utils/numbers';
import {useListCard} from '../../../components/listCard';
import type {ItemColumns} from './itemColumns';
import {TableLine} from './TableLine';

interface Props extends ItemColumns {
  item: Item;
  sold: number;
  left: number;
  partOfSet: boolean;
  last: boolean;
}

export const ItemSalesRow = memo(function Row({
  item,
  sold,
  left,
  partOfSet,
  last,
  ...columns
}: Props): ReactElement {
  const {t} = useTranslation();
  const card = useListCard();
  const {name, tally} = item;
  const figures = {
    sold: formatCount(sold),
    revenue: formatYen(tally.revenue),
    left: formatCount(left),
  };
  const notes = [
    isSet(item) && t('sales.set'),
    partOfSet &&
      t('sales.soldSplit', {
        alone: formatCount(tally.soldAlone),
        inSets: formatCount(tally.soldInSets),
      }),
    item.hidden && t('sales.hidden'),
  ].filter(note => note !== false);
  return (
    <View
      accessible
      role="group"
      aria-label={[name, t('sales.itemFigures', figures), ...notes].join(
        t('common.listSeparator'),
      )}
      style={[card.slice, last && card.bottom]}>
      <View style={[card.ruled, styles.row]}>
        <TableLine
          {...columns}
          name={<ItemName name={name} />}
          sold={<Text>{figures.sold}</Text>}
          revenue={<Text bold>{figures.revenue}</Text>}
          left={
            left > 0 ? (
              <Text>{figures.left}</Text>
            ) : (
              <Text bold size="small" tone="danger">
                {t('common.soldOut')}
              </Text>
            )
          }
        />
        {notes.length > 0 && (
          <Text size="small" tone="secondary">
            {notes.join(t('common.dot'))}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({row: {paddingVertical: GAP}});
