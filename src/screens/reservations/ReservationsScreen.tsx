import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Fab} from '../../components/Fab';
import type {TextFieldHandle} from '../../components/forms/TextField';
import {useBooth} from '../../context/BoothContext';
import {
  indexReservations,
  searchReservations,
  type ReservationFilter,
} from '../../domain/reservationList';
import {layout} from '../../theme/layout';
import {mapValues} from '../../utils/collections';
import {ListControls} from './list/ListControls';
import {NothingListed} from './list/NothingListed';
import {ReservationList} from './list/ReservationList';

export function ReservationsScreen(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const reservations = useBooth(booth => booth.reservations);
  const [filter, setFilter] = useState<ReservationFilter>('all');
  const [query, setQuery] = useState('');
  const searchField = useRef<TextFieldHandle>(null);
  const index = useMemo(
    () => indexReservations(reservations ?? []),
    [reservations],
  );
  const matches = useMemo(
    () => searchReservations(index, query),
    [index, query],
  );

  function clearSearch(): void {
    searchField.current?.clear();
    setQuery('');
  }

  function add(): void {
    // The list has to show the new reservation on the way back.
    clearSearch();
    setFilter(filter === 'waiting' ? filter : 'all');
    navigation.navigate('ReservationEditor', {});
  }

  if (!reservations) {
    return null;
  }
  if (reservations.length === 0) {
    return (
      <EmptyState
        icon="bookmark-check-outline"
        title={t('reservations.list.empty')}
        hint={t('reservations.list.emptyHint')}>
        <Button
          once
          large
          icon="plus"
          title={t('reservations.list.addFirst')}
          onPress={add}
        />
      </EmptyState>
    );
  }
  return (
    <View style={layout.fill}>
      <ListControls
        searchField={searchField}
        onSearch={setQuery}
        onClearSearch={query === '' ? undefined : clearSearch}
        filter={filter}
        counts={mapValues(matches, listed => listed.length)}
        onFilter={setFilter}
      />
      <ReservationList
        reservations={matches[filter]}
        view={`${reservations.length} ${filter} ${query}`}
        empty={
          <NothingListed
            query={query.trim()}
            filter={filter}
            underAll={matches.all.length}
            onShowAll={() => setFilter('all')}
          />
        }
      />
      <Fab once title={t('common.add')} onPress={add} />
    </View>
  );
}
