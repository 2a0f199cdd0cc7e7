import type {ReactElement} from 'react';
import {Checkout} from '../../components/checkout/Checkout';
import {CartPanel} from './CartPanel';
import {CartBar} from './CartBar';
import {usePayment} from './usePayment';

/** The cart and its way to payment: a panel of this width, or a bottom sheet when it is 0. */
export function CartArea({panelWidth}: {panelWidth: number}): ReactElement {
  const {handlers, checkout} = usePayment();
  return (
    <>
      {panelWidth > 0 ? (
        <CartPanel width={panelWidth} {...handlers} />
      ) : (
        <CartBar {...handlers} />
      )}
      {checkout && <Checkout {...checkout} />}
    </>
  );
}
