import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Layer} from '../overlays/Layer';
import {CheckoutPanel, type CheckoutProps} from './CheckoutPanel';

/** Takes a payment, over the current screen. That screen stays laid out, so it is ready the moment this closes. */
export function Checkout(props: CheckoutProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Layer aria-label={t('register.checkout')} onRequestClose={props.onClose}>
      <CheckoutPanel {...props} />
    </Layer>
  );
}
