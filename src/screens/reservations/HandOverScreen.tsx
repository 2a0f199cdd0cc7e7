import type {ReactElement} from 'react';
import {useReservation} from '../../context/useReservation';
import type {Reservation} from '../../types/records';
import type {ScreenProps} from '../../types/routes';
import {ClosedReservation} from './handOver/ClosedReservation';
import {HandOverReceipt} from './handOver/HandOverReceipt';
import {useExtras} from './handOver/useExtras';
import {useHandOver} from './handOver/useHandOver';
import {WaitingReservation} from './handOver/WaitingReservation';

function HandOver({reservation}: {reservation: Reservation}): ReactElement {
  const extras = useExtras(reservation);
  const {order, handOver} = useHandOver(reservation, extras.lines);
  if (reservation.status === 'waiting') {
    return (
      <WaitingReservation
        reservation={reservation}
        extras={extras}
        onHandOver={handOver}
      />
    );
  }
  return order && reservation.status === 'handed_over' ? (
    <HandOverReceipt reservation={reservation} order={order} />
  ) : (
    <ClosedReservation reservation={reservation} />
  );
}

export function HandOverScreen({
  route,
}: ScreenProps<'HandOver'>): ReactElement | null {
  const reservation = useReservation(route.params.reservationId);
  return (
    reservation && <HandOver key={reservation.id} reservation={reservation} />
  );
}
