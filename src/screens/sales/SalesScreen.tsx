import {memo, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View, type ListRenderItem} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Segmented} from '../../components/Segmented';
import {useCardSpace} from '../../components/useCardSpace';
import {useBooth} from '../../context/BoothContext';
import {useToday} from '../../context/useToday';
import {idsInSets} from '../../domain/salesReport';
import {ledgerOf} from '../../domain/stock';
import {layout} from '../../theme/layout';
import type {IconName} from '../../types/icons';
import type {Item, Sale} from '../../types/records';
import {ChartCard} from './chart/ChartCard';
import {SaleRow} from './history/SaleRow';
import {useSaleHistory} from './history/useSaleHistory';
import {itemColumns} from './itemTable/itemColumns';
import {ItemSalesRow} from './itemTable/ItemSalesRow';
import {TableHeading} from './itemTable/TableHeading';
import {OwnersCard} from './OwnersCard';
import {TotalsCard} from './TotalsCard';

const VIEWS = ['items', 'history'] as const;
type SalesView = (typeof VIEWS)[number];

const EMPTY_ICONS: Record<SalesView, IconName> = {
  items: 'book-open-variant',
  history: 'receipt-text-outline',
};

/** All from running totals, so its cost does not grow with the number of sales. */
const Overview = memo(function Cards(): ReactElement {
  return (
    <>
      <TotalsCard />
      <ChartCard />
      <OwnersCard />
    </>
  );
});

/** Both views share one list, so that switching keeps the scroll position. */
export function SalesScreen(): ReactElement {
  const {t} = useTranslation();
  const [view, setView] = useState<SalesView>('items');
  const items = useBooth(booth => booth.items);
  const catalog = useBooth(booth => booth.catalog);
  const {sales, loadMore} = useSaleHistory();
  const today = useToday();
  const space = useCardSpace();
  const columns = useMemo(
    () => itemColumns(t, catalog, space),
    [catalog, space, t],
  );
  const partIds = useMemo(() => idsInSets(items), [items]);
  const rows = view === 'items' ? items : sales;

  const renderRow: ListRenderItem<Item | Sale> = ({item: row, index}) => {
    const last = row === rows?.at(-1);
    if ('lines' in row) {
      return (
        <SaleRow sale={row} today={today} first={index === 0} last={last} />
      );
    }
    const {sold, left} = ledgerOf(row, catalog);
    return (
      <ItemSalesRow
        {...columns}
        item={row}
        sold={sold}
        left={left}
        partOfSet={partIds.has(row.id)}
        last={last}
      />
    );
  };

  const header = (
    <>
      <View style={styles.cards}>
        <Overview />
        <Segmented
          label={t('sales.view')}
          options={VIEWS.map(value => ({
            value,
            label: t(`sales.${value}.title`),
          }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'items' && items.length > 0 && <TableHeading {...columns} />}
    </>
  );
  const empty = rows && (
    <EmptyState
      icon={EMPTY_ICONS[view]}
      title={t(`sales.${view}.empty`)}
      hint={t(`sales.${view}.emptyHint`)}
    />
  );
  return (
    <FlatList<Item | Sale>
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={view === 'history' ? () => loadMore() : undefined}
      windowSize={5}
      contentContainerStyle={layout.page}
    />
  );
}

const styles = StyleSheet.create({cards: {gap: 10, marginBottom: 10}});
