import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Pill} from '../../components/Pill';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {amountDue} from '../../domain/handOver';
import {formatLines} from '../../i18n/format';
import type {Reservation} from '../../types/records';
import {shortName} from '../../utils/names';
import {formatYen} from '../../utils/numbers';
import {CardList} from './CardList';

const WaitingRow = memo(function Row({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const catalog = useBooth(booth => booth.catalog);
  const {id, customerLabel, lines, prepaid} = reservation;
  return (
    <ListRow
      once
      label={shortName(customerLabel)}
      detail={formatLines(t, lines, catalog)}
      onPress={() => navigation.navigate('HandOver', {reservationId: id})}>
      {prepaid ? (
        <Pill accent="success" label={t('cashBox.paid')} />
      ) : (
        <Text bold size="large">
          {formatYen(amountDue(reservation, catalog))}
        </Text>
      )}
    </ListRow>
  );
});

export function WaitingList({
  waiting,
  header,
}: {
  waiting: readonly Reservation[];
  header: ReactElement;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <CardList
      rows={waiting}
      header={header}
      renderRow={reservation => <WaitingRow reservation={reservation} />}
      empty={
        <EmptyState
          icon="bookmark-check-outline"
          title={t('cashBox.noneWaiting')}
          hint={t('cashBox.noneWaitingHint')}
        />
      }
    />
  );
}
