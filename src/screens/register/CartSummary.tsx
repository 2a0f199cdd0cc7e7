import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AgeBanner} from '../../components/AgeBanner';
import {Figure} from '../../components/Figure';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useCart} from '../../context/CartContext';
import {needsAgeCheck} from '../../domain/cart';
import {totalOf, unitsOf} from '../../domain/lines';
import {layout} from '../../theme/layout';
import {TEXT_SIZE, TOUCH} from '../../theme/metrics';
import type {Sale} from '../../types/records';
import {formatYen} from '../../utils/numbers';

export const SUMMARY_HEIGHT = TOUCH;
const TOTAL_WIDTH = 150;

function LastSale({sale}: {sale: Sale}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={layout.fill}>
      <Text
        size="small"
        tone="secondary"
        numberOfLines={1}
        allowFontScaling={false}>
        {t('register.lastSale', {
          total: formatYen(sale.total),
          received: formatYen(sale.received),
        })}
      </Text>
      <Text
        bold
        size="title"
        tone="success"
        testID="last-change"
        allowFontScaling={false}>
        {t('common.change')} {formatYen(sale.change)}
      </Text>
    </View>
  );
}

/** The count and total, in one line of fixed height. After a sale it keeps that sale's change in view. */
export function CartSummary(): ReactElement {
  const {t} = useTranslation();
  const lines = useCart(cart => cart.lines);
  const lastSale = useCart(cart => cart.lastSale);
  const checkAge = useBooth(booth => needsAgeCheck(lines, booth.catalog));
  const empty = lines.length === 0;
  return (
    <View style={[layout.row, styles.summary]}>
      {lastSale ? (
        <LastSale sale={lastSale} />
      ) : (
        <>
          {checkAge ? <AgeBanner /> : <Icon name="cart-outline" />}
          <Text
            bold={!empty}
            tone={empty ? 'secondary' : 'text'}
            numberOfLines={1}
            style={layout.fill}>
            {empty
              ? t('register.emptyCart')
              : t('common.units', {count: unitsOf(lines)})}
          </Text>
        </>
      )}
      <Figure
        testID="cart-total"
        tone={empty ? 'secondary' : 'text'}
        text={formatYen(totalOf(lines))}
        fontSize={empty ? TEXT_SIZE.title : TEXT_SIZE.display}
        maxWidth={TOTAL_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({summary: {height: SUMMARY_HEIGHT}});
