import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {Pill} from '../Pill';
import {Text} from '../Text';
import {CountBadge} from './CountBadge';
import {ItemPicture} from './ItemPicture';
import {OfferButton, type OfferHandlers} from './OfferButton';
import {StockStamp} from './StockStamp';
import {fitsCaptionLine, nameEms, type TileSize} from './tileGrid';
import {TileName} from './TileName';

interface Props extends OfferHandlers {
  offer: Offer;
  size: TileSize;
  testID?: string;
}

export function ItemTile({offer, size, ...button}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, image, level, qty} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  const price = formatPrice(t, offer.price);
  const stock = t('common.available', {count: offer.available});
  const stockAccent = level === 'low' ? 'warning' : 'secondary';
  const stockBesidePrice = fitsCaptionLine(price, stock, size);
  return (
    <OfferButton
      {...button}
      offer={offer}
      style={[styles.tile, {width: size.width, height: size.height}]}>
      <View>
        <ItemPicture
          name={name}
          image={image}
          width={size.width}
          height={size.pictureHeight}
          radius={0}
        />
        {isGone(level) && <StockStamp level={level} />}
        {offer.adultOnly && (
          <View style={styles.topLeft}>
            <Pill accent="danger" label={t('common.adultOnly')} />
          </View>
        )}
        {!stockBesidePrice && !isGone(level) && (
          <View style={styles.bottomRight}>
            <Pill accent={stockAccent} label={stock} />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <TileName name={name} ems={nameEms(size)} tone={tone} />
        <View style={styles.figures}>
          <Text bold tone={tone} numberOfLines={1} style={layout.shrink}>
            {price}
          </Text>
          {stockBesidePrice && (
            <Text size="tiny" bold={level === 'low'} tone={stockAccent}>
              {stock}
            </Text>
          )}
        </View>
      </View>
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
  caption: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  topLeft: {position: 'absolute', top: 6, left: 6},
  bottomRight: {position: 'absolute', right: 5, bottom: 4},
  outline: {
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
