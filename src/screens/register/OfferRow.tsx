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
import {Pill} from '../../components/Pill';
import {Text} from '../../components/Text';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GUTTER, RADIUS, SHADOW, TIGHT_FONT_SCALE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';

export const OFFER_ROW_HEIGHT = 72;

export function OfferRow({
  offer,
  ...handlers
}: OfferHandlers & {offer: Offer}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {name, image, level, qty} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  return (
    <OfferButton
      {...handlers}
      testID="tile"
      offer={offer}
      style={[layout.row, styles.row, qty > 0 && styles.chosen]}>
      <View style={isGone(level) && styles.dimmed}>
        <ItemPicture name={name} image={image} width={54} />
      </View>
      <View style={layout.fill}>
        <ItemName bold name={name} tone={tone} />
        <View style={layout.row}>
          <Text
            size="small"
            bold={level !== 'plenty'}
            tone={STOCK_TONE[level]}
            numberOfLines={1}
            style={layout.shrink}>
            {stockLabel(t, offer)}
          </Text>
          {offer.adultOnly && (
            <Pill accent="danger" label={t('common.adultOnly')} />
          )}
        </View>
      </View>
      <Text
        bold
        size="title"
        tone={tone}
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {formatPrice(t, offer.price)}
      </Text>
      <CountBadge count={qty} style={styles.badge} />
    </OfferButton>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flex: 1,
    height: OFFER_ROW_HEIGHT,
    gap: GUTTER,
    paddingLeft: 6,
    paddingRight: 10,
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  chosen: {borderColor: colors.primary},
  dimmed: {opacity: 0.3},
  badge: {top: 1, left: 36, right: 'auto'},
}));
