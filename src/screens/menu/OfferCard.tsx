import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CountBadge} from '../../components/items/CountBadge';
import {ItemName} from '../../components/items/ItemName';
import {ItemPicture} from '../../components/items/ItemPicture';
import {
  OfferButton,
  type OfferHandlers,
} from '../../components/items/OfferButton';
import {STOCK_TONE, stockLabel} from '../../components/items/offerLabel';
import {Text} from '../../components/Text';
import type {Size} from '../../domain/hotspots';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';

/** A tile on its side, low enough to leave a phone's height to the menu. */
export function OfferCard({
  offer,
  size,
  ...handlers
}: OfferHandlers & {offer: Offer; size: Size}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, image, level, qty} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  return (
    <OfferButton
      {...handlers}
      testID="tile"
      offer={offer}
      style={[layout.row, styles.card, size, qty > 0 && styles.chosen]}>
      <View style={isGone(level) && styles.dimmed}>
        <ItemPicture name={name} image={image} width={44} height={54} />
      </View>
      <View style={layout.fill}>
        <ItemName name={name} size="small" tone={tone} />
        <Text bold tone={tone}>
          {formatPrice(t, offer.price)}
        </Text>
        <Text size="tiny" tone={STOCK_TONE[level]} numberOfLines={1}>
          {offer.adultOnly && (
            <Text bold size="tiny" tone="danger">
              {t('common.adultOnly') + t('common.dot')}
            </Text>
          )}
          {stockLabel(t, offer)}
        </Text>
      </View>
      <CountBadge count={qty} style={styles.badge} />
    </OfferButton>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    paddingHorizontal: 2,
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
