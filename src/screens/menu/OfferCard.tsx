import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ItemName} from '../../components/items/ItemName';
import type {OfferHandlers} from '../../components/items/OfferButton';
import {STOCK_TONE, stockLabel} from '../../components/items/offerLabel';
import {OfferStrip} from '../../components/items/OfferStrip';
import {Text} from '../../components/Text';
import type {Size} from '../../domain/hotspots';
import {isGone, type Offer} from '../../domain/offer';
import {formatPrice} from '../../i18n/format';
import {layout} from '../../theme/layout';

/** A tile on its side, low enough to leave a phone's height to the menu. */
export function OfferCard({
  offer,
  size,
  ...handlers
}: OfferHandlers & {offer: Offer; size: Size}): ReactElement {
  const {t} = useTranslation();
  const {name, level} = offer;
  const tone = isGone(level) ? 'secondary' : 'text';
  return (
    <OfferStrip
      {...handlers}
      offer={offer}
      pictureWidth={44}
      style={[styles.card, size]}>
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
    </OfferStrip>
  );
}

const styles = StyleSheet.create({card: {paddingHorizontal: 2}});
