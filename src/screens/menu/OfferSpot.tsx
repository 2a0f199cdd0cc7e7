import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountBadge} from '../../components/items/CountBadge';
import {
  OfferButton,
  type OfferHandlers,
} from '../../components/items/OfferButton';
import {stockLabel} from '../../components/items/offerLabel';
import {StockStamp} from '../../components/items/StockStamp';
import {Pill} from '../../components/Pill';
import {useOffer} from '../../context/useOffer';
import type {Size} from '../../domain/hotspots';
import {isGone, type Offer} from '../../domain/offer';
import {TEXT_SIZE} from '../../theme/metrics';
import type {Hotspot} from '../../types/records';
import {clamp} from '../../utils/numbers';
import {widthInEms} from '../../utils/textWidth';
import {frameOf} from './frame';
import {Outline} from './Outline';

/** The room that the stamp and the pills need at full size. */
const MARKS = {padding: 24, maxWidth: 104, height: 56, minScale: 0.4};
const NARROW_SPOT = 56;

/** Shrinks with a small rectangle, so that no mark seems to belong to a neighbour. */
function Marks({offer, frame}: {offer: Offer; frame: Size}): ReactElement {
  const {t} = useTranslation();
  const stock = stockLabel(t, offer);
  const fullWidth = Math.min(
    MARKS.maxWidth,
    widthInEms(stock) * TEXT_SIZE.large + MARKS.padding,
  );
  const scale = clamp(
    Math.min(frame.width / fullWidth, frame.height / MARKS.height),
    MARKS.minScale,
    1,
  );
  const scaled = {
    width: frame.width / scale,
    height: frame.height / scale,
    transform: [{scale}],
  };
  return (
    <View style={[styles.marks, scaled]}>
      {isGone(offer.level) && <StockStamp level={offer.level} />}
      {offer.adultOnly && (
        <Pill accent="danger" label={t('common.adultOnly')} />
      )}
      {offer.level === 'low' && <Pill accent="warning" label={stock} />}
    </View>
  );
}

interface Props extends OfferHandlers {
  hotspot: Hotspot;
  picture: Size;
}

/** One rectangle of the register. Sold out, it still takes the tap, which must not reach a larger one beneath. */
export const OfferSpot = memo(function Spot({
  hotspot,
  picture,
  ...handlers
}: Props): ReactElement | null {
  const offer = useOffer(hotspot.itemId);
  if (!offer) {
    return null;
  }
  const frame = frameOf(hotspot, picture);
  return (
    <OfferButton {...handlers} testID="tile" offer={offer} style={frame}>
      <Marks offer={offer} frame={frame} />
      <Outline
        width={frame.width}
        height={frame.height}
        look={offer.qty > 0 ? 'bold' : 'faint'}
      />
      <CountBadge
        count={offer.qty}
        style={frame.width < NARROW_SPOT ? styles.smallBadge : styles.badge}
      />
    </OfferButton>
  );
});

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'flex-start',
    gap: 2,
    padding: 6,
    borderRadius: 8,
    overflow: 'hidden',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  badge: {top: -8, right: -2},
  smallBadge: {top: -10, right: -6, transform: [{scale: 0.75}]},
});
