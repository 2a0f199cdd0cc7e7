import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBoothStore} from '../../context/BoothContext';
import {needsAgeCheck} from '../../domain/cart';
import {totalOf, unitsOf} from '../../domain/lines';
import {formatLines} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {PricedLine} from '../../types/records';
import {AgeBanner} from '../AgeBanner';
import {Button} from '../Button';
import {Header} from '../Header';
import {useSafeWindow} from '../useSafeWindow';
import {Amounts} from './Amounts';
import {checkoutLayout} from './checkoutLayout';
import {Keypad} from './Keypad';
import {QuickAmounts} from './QuickAmounts';
import {useTender} from './useTender';

export interface CheckoutProps {
  lines: readonly PricedLine[];
  /** The caller saves the sale, and closes Checkout if that worked. */
  onConfirm(received: number): void;
  onClose(): void;
}

export function CheckoutPanel({
  lines,
  onConfirm,
  onClose,
}: CheckoutProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {catalog} = useBoothStore().getState();
  const {left, right, bottom} = useSafeAreaInsets();
  const checkAge = needsAgeCheck(lines, catalog);
  const {
    sideBySide,
    tight,
    changeSize,
    columnWidth: width,
    keyHeight,
    gap,
  } = checkoutLayout(useSafeWindow(), checkAge);
  const [{amount, typing}, entry] = useTender();
  const total = totalOf(lines);
  const quick = {
    width,
    keyHeight,
    gap,
    total,
    chosen: typing ? null : amount,
    onChoose: entry.choose,
  };
  return (
    <View style={styles.screen}>
      <Header title={t('register.checkout')} onBack={onClose} />
      <View
        style={[
          layout.fill,
          layout.center,
          {
            paddingTop: gap,
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: bottom + gap,
          },
        ]}>
        <View style={sideBySide ? styles.columns : [layout.fill, {gap}]}>
          <View style={[styles.amounts, {width, gap}]}>
            {checkAge && <AgeBanner />}
            <Amounts
              changeSize={changeSize}
              summary={formatLines(t, lines, catalog)}
              units={unitsOf(lines)}
              total={total}
              received={amount}
              width={width}
              tight={tight}
            />
            <QuickAmounts row="extra" {...quick} />
            <QuickAmounts row="fixed" {...quick} />
          </View>
          <View style={{width, gap}}>
            <Keypad keyHeight={keyHeight} gap={gap} onKey={entry.press} />
            <Button
              once
              large
              testID="confirm"
              title={t('register.confirm')}
              disabled={amount < total}
              onPress={() => onConfirm(amount)}
              style={{minHeight: keyHeight}}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  columns: {flexDirection: 'row', gap: GUTTER},
  amounts: {flexGrow: 1},
}));
