import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {Pill} from '../Pill';
import {Text} from '../Text';
import {ItemPicture} from './ItemPicture';
import {StockStamp} from './StockStamp';
import {fitsCaptionLine, nameEms, type TileSize} from './tileGrid';
import {TileName} from './TileName';

interface Props extends Omit<Offer, 'qty'> {
  size: TileSize;
}

/** The part of a tile that a tap leaves as it is. */
export const TileFace = memo(function Face({
  size,
  ...offer
}: Props): ReactElement {
  const {t} = useTranslation();
  const {name, image, level, adultOnly} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  const price = formatPrice(t, offer.price);
  const stock = t('common.available', {count: offer.available});
  const stockAccent = level === 'low' ? 'warning' : 'secondary';
  const stockBesidePrice = fitsCaptionLine(price, stock, size);
  return (
    <>
      <View>
        <ItemPicture
          name={name}
          image={image}
          width={size.width}
          height={size.pictureHeight}
          radius={0}
        />
        {isGone(level) && <StockStamp level={level} />}
        {adultOnly && (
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
    </>
  );
});

const styles = StyleSheet.create({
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
});
