import {useState, type ReactElement} from 'react';
import {useReservation} from '../../context/useReservation';
import type {ScreenProps} from '../../types/routes';
import {newId} from '../../utils/newId';
import {ReservationForm} from './editor/ReservationForm';
import {usePaymentOf} from './usePaymentOf';

function NewReservation(): ReactElement {
  const [id, setId] = useState(newId);
  return (
    <ReservationForm
      key={id}
      id={id}
      reservation={null}
      payment={null}
      onAddAnother={() => setId(newId())}
    />
  );
}

function StoredReservation({id}: {id: string}): ReactElement | null {
  const reservation = useReservation(id);
  const payment = usePaymentOf(id);
  return reservation && payment !== undefined ? (
    <ReservationForm id={id} reservation={reservation} payment={payment} />
  ) : null;
}

export function ReservationEditorScreen({
  route,
}: ScreenProps<'ReservationEditor'>): ReactElement {
  const {reservationId} = route.params;
  return reservationId === undefined ? (
    <NewReservation />
  ) : (
    <StoredReservation key={reservationId} id={reservationId} />
  );
}
