import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {GestureResponderEvent, StyleProp, ViewStyle} from 'react-native';
import type {Offer} from '../../domain/offer';
import {Touchable} from '../Touchable';
import {offerLabel} from './offerLabel';

export interface OfferHandlers {
  /** Runs for a sold-out item too, so that the tap can be answered with the reason. */
  onPick(itemId: string, event: GestureResponderEvent): void;
  /** A long press, or the matching screen-reader action. */
  onAdjust?(itemId: string): void;
}

interface Props extends OfferHandlers {
  offer: Offer;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

/** The control around an item's tile, row or rectangle. */
export function OfferButton({
  offer,
  onPick,
  onAdjust,
  ...props
}: PropsWithChildren<Props>): ReactElement {
  const {t} = useTranslation();
  const adjust = onAdjust && ((): void => onAdjust(offer.itemId));
  return (
    <Touchable
      {...props}
      aria-label={offerLabel(t, offer)}
      onPress={event => onPick(offer.itemId, event)}
      onLongPress={adjust}
      accessibilityActions={
        adjust && [{name: 'adjustStock', label: t('common.adjustStock')}]
      }
      onAccessibilityAction={adjust}
    />
  );
}
