import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {extraAmounts, FIXED_NOTES} from '../../domain/tender';
import {layout} from '../../theme/layout';
import {RADIUS, TEXT_SIZE} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {formatYen} from '../../utils/numbers';
import {Figure} from '../Figure';
import {Touchable} from '../Touchable';
import type {KeySpacing} from './checkoutLayout';

const COLUMNS = 4;

interface Props extends KeySpacing {
  /** The fixed row never moves. The other depends on the total, and may be empty. */
  row: 'fixed' | 'extra';
  width: number;
  total: number;
  chosen: number | null;
  onChoose(amount: number): void;
}

export function QuickAmounts({
  row,
  width,
  keyHeight,
  gap,
  total,
  chosen,
  onChoose,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const notes = (row === 'fixed' ? FIXED_NOTES : extraAmounts(total)).map(
    amount => ({id: String(amount), amount, label: formatYen(amount)}),
  );
  const buttons =
    row === 'fixed'
      ? [{id: 'exact', amount: total, label: t('register.exact')}, ...notes]
      : notes;
  const size = {width: (width + gap) / COLUMNS - gap, height: keyHeight};
  return buttons.length === 0 ? null : (
    <View style={[layout.row, {gap}]}>
      {buttons.map(({id, amount, label}) => (
        <Touchable
          key={id}
          testID={`quick-${id}`}
          disabled={amount < total}
          onPress={() => onChoose(amount)}
          style={[
            layout.center,
            styles.button,
            size,
            amount === chosen && styles.chosen,
            amount < total && styles.disabled,
          ]}>
          <Figure
            text={label}
            fontSize={TEXT_SIZE.large}
            maxWidth={size.width - 6}
            tone={amount === chosen ? 'onPrimary' : 'primary'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  button: {borderRadius: RADIUS, backgroundColor: colors.primarySoft},
  chosen: {backgroundColor: colors.primary},
  disabled: {opacity: 0.35},
}));
