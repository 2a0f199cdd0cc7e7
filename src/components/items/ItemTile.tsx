import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Offer} from '../../domain/offer';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {CountBadge} from './CountBadge';
import {OfferButton, type OfferHandlers} from './OfferButton';
import {TileFace} from './TileFace';
import type {TileSize} from './tileGrid';

interface Props extends OfferHandlers {
  offer: Offer;
  size: TileSize;
  testID?: string;
}

export function ItemTile({offer, size, ...button}: Props): ReactElement {
  const styles = useStyles();
  const {qty, ...face} = offer;
  return (
    <OfferButton
      {...button}
      offer={offer}
      style={[styles.tile, {width: size.width, height: size.height}]}>
      <TileFace {...face} size={size} />
      {qty > 0 && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <CountBadge count={qty} />
    </OfferButton>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  outline: {
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
