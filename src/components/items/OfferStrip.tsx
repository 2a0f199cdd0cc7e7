import type {PropsWithChildren, ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {isGone, type Offer} from '../../domain/offer';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {CountBadge} from './CountBadge';
import {ItemPicture} from './ItemPicture';
import {OfferButton, type OfferHandlers} from './OfferButton';

const PICTURE_HEIGHT = 54;

interface Props extends OfferHandlers {
  offer: Offer;
  pictureWidth: number;
  style: StyleProp<ViewStyle>;
}

/** A tile on its side: the picture and its count at the left, and the children beside them. */
export function OfferStrip({
  pictureWidth,
  style,
  children,
  ...button
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const {name, image, level, qty} = button.offer;
  return (
    <OfferButton
      {...button}
      testID="tile"
      style={[layout.row, styles.strip, style, qty > 0 && styles.chosen]}>
      <View style={isGone(level) && styles.dimmed}>
        <ItemPicture
          name={name}
          image={image}
          width={pictureWidth}
          height={PICTURE_HEIGHT}
        />
      </View>
      {children}
      <CountBadge count={qty} style={styles.badge} />
    </OfferButton>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  chosen: {borderColor: colors.primary},
  dimmed: {opacity: 0.3},
  badge: {top: 0, left: 0, right: 'auto'},
}));
