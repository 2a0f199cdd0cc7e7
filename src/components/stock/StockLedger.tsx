import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useBooth} from '../../context/BoothContext';
import {setHolding} from '../../domain/items';
import {isSet, ledgerOf} from '../../domain/stock';
import {layout} from '../../theme/layout';
import {GAP, TEXT_SIZE, TIGHT_FONT_SCALE} from '../../theme/metrics';
import type {Item} from '../../types/records';
import {formatCount, formatDelta} from '../../utils/numbers';
import {Figure} from '../Figure';
import {Text} from '../Text';
import {AdjustmentList} from './AdjustmentList';
import {reservedLabel} from './stockLabels';

const SET_FIGURES = ['sold', 'left', 'reserved', 'available'] as const;
const FIGURES = ['starting', 'adjusted', ...SET_FIGURES, 'inHand'] as const;
/** A quarter of a card on the narrowest phone. */
const FIGURE_WIDTH = 60;

/** Where every copy of an item is, and the adjustments made to it. */
export function StockLedger({item}: {item: Item}): ReactElement {
  const {t} = useTranslation();
  const catalog = useBooth(booth => booth.catalog);
  const isPart = useBooth(({items}) => Boolean(setHolding(item.id, items)));
  const ledger = ledgerOf(item, catalog);
  return (
    <View style={layout.stack}>
      <View style={styles.figures}>
        {(isSet(item) ? SET_FIGURES : FIGURES).map(figure => {
          const label = t(`items.stock.figures.${figure}`);
          const format = figure === 'adjusted' ? formatDelta : formatCount;
          const text = format(ledger[figure]);
          return (
            <View
              key={figure}
              accessible
              role="group"
              aria-label={`${label} ${text}`}
              style={styles.figure}>
              <Text
                size="small"
                tone="secondary"
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
                {label}
              </Text>
              <Figure
                text={text}
                tone={figure === 'available' ? 'primary' : 'text'}
                fontSize={TEXT_SIZE.title}
                maxWidth={FIGURE_WIDTH}
              />
            </View>
          );
        })}
      </View>
      {isPart && (
        <Text size="small" tone="secondary">
          {t('items.stock.soldSplit', {
            alone: formatCount(item.tally.soldAlone),
            inSets: formatCount(item.tally.soldInSets),
          })}
        </Text>
      )}
      {ledger.reservedPaid > 0 && (
        <Text size="small" tone="secondary">
          {reservedLabel(t, ledger)}
        </Text>
      )}
      <AdjustmentList itemId={item.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP},
  figure: {width: '25%'},
});
