import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemName} from '../../components/items/ItemName';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {STOCK_TONE, stockLabel} from '../../components/items/offerLabel';
import {OfferStrip} from '../../components/items/OfferStrip';
import {Pill} from '../../components/Pill';
import {Text} from '../../components/Text';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GUTTER, TIGHT_FONT_SCALE} from '../../theme/metrics';

export const OFFER_ROW_HEIGHT = 72;

export function OfferRow({
  offer,
  ...handlers
}: OfferHandlers & {offer: Offer}): ReactElement {
  const {t} = useTranslation();
  const {name, level} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  return (
    <OfferStrip
      {...handlers}
      offer={offer}
      pictureWidth={54}
      style={styles.row}>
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
    </OfferStrip>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    height: OFFER_ROW_HEIGHT,
    gap: GUTTER,
    paddingLeft: 6,
    paddingRight: 10,
  },
});
