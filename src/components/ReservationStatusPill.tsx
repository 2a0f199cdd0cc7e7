import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Accent} from '../theme/palette';
import type {IconName} from '../types/icons';
import type {ReservationStatus} from '../types/records';
import {Pill} from './Pill';

const LOOKS: Record<ReservationStatus, {accent: Accent; icon: IconName}> = {
  waiting: {accent: 'warning', icon: 'clock-outline'},
  handed_over: {accent: 'success', icon: 'check-bold'},
  cancelled: {accent: 'danger', icon: 'cancel'},
};

interface Props {
  status: ReservationStatus;
  /** When it was handed over. */
  time?: string | null;
}

export function ReservationStatusPill({status, time}: Props): ReactElement {
  const {t} = useTranslation();
  const word = t(`reservations.status.${status}`);
  return <Pill {...LOOKS[status]} label={time ? `${word} ${time}` : word} />;
}
