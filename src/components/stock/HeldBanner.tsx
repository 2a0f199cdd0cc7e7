import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {problemOf, type Problem} from '../../domain/errors';
import {describeProblem} from '../../i18n/describeError';
import {Banner} from '../Banner';

export type Held = Extract<Problem, {code: 'heldByReservations'}>;

/** Waits for a write that may lower stock. Null if it went through; any other failure is passed on. */
export async function heldBack(write: Promise<void>): Promise<Held | null> {
  try {
    await write;
    return null;
  } catch (error) {
    const problem = problemOf(error);
    if (problem?.code !== 'heldByReservations') {
      throw error;
    }
    return problem;
  }
}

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
