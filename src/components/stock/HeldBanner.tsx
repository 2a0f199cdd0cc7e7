import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeProblem} from '../../i18n/describeError';
import {Banner} from '../Banner';
import type {Held} from './heldBack';

/** Says that reservations hold the copies, and leads to them. */
export function HeldBanner({
  held,
  onFollow,
}: {
  held: Held;
  onFollow(): void;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const follow = (): void => {
    onFollow();
    navigation.navigate('SetAside', {itemId: held.itemId});
  };
  return (
    <Banner
      message={describeProblem(t, held)}
      action={{title: t('items.stock.seeReservations'), onPress: follow}}
    />
  );
}
