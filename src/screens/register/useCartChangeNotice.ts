import {useFocusEffect} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useTill} from '../../context/CartContext';
import {useToast} from '../../context/ToastContext';
import type {CartChange} from '../../domain/cart';
import {shortName} from '../../utils/names';
import {formatYen} from '../../utils/numbers';

function describeChange(t: TFunction, change: CartChange): string {
  const price = change.kind === 'repriced' ? formatYen(change.price) : '';
  return t(`register.changes.${change.kind}`, {
    ...change,
    name: shortName(change.name),
    price,
  });
}

/** Says what changed under the cart, once the register is in view to show it. */
export function useCartChangeNotice(): void {
  const {t} = useTranslation();
  const till = useTill();
  const toast = useToast();
  useFocusEffect(
    useCallback(() => {
      const announce = (): void => {
        const {changes} = till.state.getState();
        if (changes.length > 0) {
          toast.show(
            changes.map(change => describeChange(t, change)).join('\n'),
            'warning',
          );
          till.forgetChanges();
        }
      };
      announce();
      return till.state.subscribe(announce);
    }, [t, till, toast]),
  );
}
