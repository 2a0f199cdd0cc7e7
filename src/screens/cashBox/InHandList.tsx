import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import {EmptyState} from '../../components/EmptyState';
import {ItemLine} from '../../components/items/ItemLine';
import {StockSheet} from '../../components/stock/StockSheet';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useBooth} from '../../context/BoothContext';
import {itemsToCount} from '../../domain/closing';
import {ledgerOf} from '../../domain/stock';
import {GAP} from '../../theme/metrics';
import type {Item} from '../../types/records';
import {formatCount} from '../../utils/numbers';
import {CardList} from './CardList';

const InHandRow = memo(function Row({
  item,
  onAdjust,
}: {
  item: Item;
  onAdjust(itemId: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const {inHand, reserved} = useBooth(
    useShallow(({catalog}) => ledgerOf(item, catalog)),
  );
  const label = t('cashBox.inHandOf', {name: item.name, count: inHand});
  const detail =
    reserved > 0 ? t('cashBox.setAside', {count: reserved}) : undefined;
  return (
    <Touchable
      once
      aria-label={detail ? label + t('common.listSeparator') + detail : label}
      onPress={() => onAdjust(item.id)}
      style={styles.row}>
      <ItemLine name={item.name} image={item.image} detail={detail}>
        <Text bold size="figure" tone={inHand > 0 ? 'text' : 'secondary'}>
          {formatCount(inHand)}
        </Text>
      </ItemLine>
    </Touchable>
  );
});

export function InHandList({header}: {header: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const rows = useBooth(
    useShallow(({items, catalog}) => itemsToCount(items, catalog)),
  );
  const [adjustingId, setAdjustingId] = useState<string | null>(null);
  return (
    <>
      <CardList
        rows={rows}
        header={
          <>
            {header}
            {rows.length > 0 && (
              <Text tone="secondary">{t('cashBox.inHandHint')}</Text>
            )}
          </>
        }
        renderRow={item => <InHandRow item={item} onAdjust={setAdjustingId} />}
        empty={
          <EmptyState
            icon="book-open-variant"
            title={t('cashBox.noItems')}
            hint={t('common.nothingToPickHint')}
          />
        }
      />
      {adjustingId !== null && (
        <StockSheet itemId={adjustingId} onClose={() => setAdjustingId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({row: {paddingVertical: GAP}});
