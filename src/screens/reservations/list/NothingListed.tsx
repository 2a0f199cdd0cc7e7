import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import type {ReservationFilter} from '../../../domain/reservationList';
import {shortName} from '../../../utils/names';

interface Props {
  query: string;
  filter: ReservationFilter;
  /** How many match when the filter is lifted. */
  underAll: number;
  onShowAll(): void;
}

/** Says why the list is empty. A name hidden by the filter must not pass for one that never reserved. */
export function NothingListed({
  query,
  filter,
  underAll,
  onShowAll,
}: Props): ReactElement {
  const {t} = useTranslation();
  if (query === '') {
    return filter === 'waiting' ? (
      <EmptyState
        icon="check-all"
        title={t('reservations.list.nobodyWaiting')}
      />
    ) : (
      <EmptyState
        icon="clock-outline"
        title={t('reservations.list.noneHandedOver')}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify"
      title={t('reservations.list.noMatch', {query: shortName(query)})}
      hint={
        underAll > 0
          ? t('reservations.list.elsewhere', {count: underAll})
          : t('reservations.list.noMatchHint')
      }>
      {underAll > 0 && (
        <Button
          kind="soft"
          title={t('reservations.list.showAll')}
          onPress={onShowAll}
        />
      )}
    </EmptyState>
  );
}
