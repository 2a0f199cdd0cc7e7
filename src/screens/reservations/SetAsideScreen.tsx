import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, type ListRenderItem} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {pilesBehind, pilesToSetAside} from '../../domain/setAside';
import {layout} from '../../theme/layout';
import type {ScreenProps} from '../../types/routes';
import {sumOf} from '../../utils/collections';
import {pileRows, type PileRow} from './setAside/pileRows';
import {SetAsideRow} from './setAside/SetAsideRow';

const renderRow: ListRenderItem<PileRow> = ({item}) => (
  <SetAsideRow row={item} />
);

export function SetAsideScreen({
  navigation,
  route,
}: ScreenProps<'SetAside'>): ReactElement {
  const {t} = useTranslation();
  const {itemId} = route.params;
  const reservations = useBooth(booth => booth.reservations);
  const catalog = useBooth(booth => booth.catalog);
  const {rows, count} = useMemo(() => {
    const all = pilesToSetAside(reservations ?? [], catalog);
    const only = itemId === undefined ? undefined : catalog.get(itemId);
    const piles = only ? pilesBehind(only, all) : all;
    return {
      rows: pileRows(piles, only !== undefined),
      count: sumOf(piles, pile => pile.qty),
    };
  }, [catalog, itemId, reservations]);
  return (
    <Screen
      title={t('reservations.setAside.title')}
      onBack={navigation.goBack}
      scroll={false}>
      {count > 0 ? (
        <FlatList
          data={rows}
          renderItem={renderRow}
          windowSize={5}
          contentContainerStyle={layout.page}
          ListHeaderComponent={
            <Text tone="secondary">
              {t('reservations.setAside.summary', {count})}
            </Text>
          }
        />
      ) : (
        reservations && (
          <EmptyState
            icon="archive-outline"
            title={t('reservations.setAside.empty')}
            hint={t('reservations.setAside.emptyHint')}
          />
        )
      )}
    </Screen>
  );
}
