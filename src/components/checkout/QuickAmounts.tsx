import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {extraAmounts, FIXED_NOTES} from '../../domain/tender';
import {layout} from '../../theme/layout';
import {formatYen} from '../../utils/numbers';
import type {KeySpacing} from './checkoutLayout';
import {QuickButton} from './QuickButton';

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
      {buttons.map(button => (
        <QuickButton
          key={button.id}
          {...button}
          {...size}
          chosen={button.amount === chosen}
          disabled={button.amount < total}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}
