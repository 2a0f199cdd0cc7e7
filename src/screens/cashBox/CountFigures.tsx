import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Figure} from '../../components/Figure';
import {Text} from '../../components/Text';
import {useCardSpace} from '../../components/useCardSpace';
import {valueOfPiles} from '../../domain/cashBox';
import {differenceOf} from '../../domain/closing';
import {layout} from '../../theme/layout';
import {GAP, TEXT_SIZE} from '../../theme/metrics';
import type {Tone} from '../../theme/palette';
import type {CashPile} from '../../types/cashBox';
import {formatYen, formatYenDelta} from '../../utils/numbers';
import {verdictOn} from './verdict';

interface Props {
  expected: number;
  /** Null before there is a count to show. */
  piles: readonly CashPile[] | null;
  width: number;
}

/** Expected, counted and the difference, side by side. */
export function CountFigures({expected, piles, width}: Props): ReactElement {
  const {t} = useTranslation();
  const {textScale} = useCardSpace();
  const difference = differenceOf({piles: piles ?? [], expected});
  const column = (
    label: string,
    amount: string | null,
    tone: Tone = 'text',
  ): ReactElement => (
    <View
      accessible
      role="group"
      aria-label={`${label} ${amount ?? '—'}`}
      style={layout.fill}>
      <Text size="small" tone="secondary" numberOfLines={1}>
        {label}
      </Text>
      <Figure
        text={amount ?? '—'}
        tone={amount === null ? 'secondary' : tone}
        fontSize={TEXT_SIZE.title * textScale}
        maxWidth={(width - 2 * GAP) / 3}
      />
    </View>
  );
  return (
    <View style={[layout.row, {width}]}>
      {column(t('cashBox.expected'), formatYen(expected))}
      {column(t('cashBox.counted'), piles && formatYen(valueOfPiles(piles)))}
      {column(
        t('cashBox.difference'),
        piles && formatYenDelta(difference),
        verdictOn(difference).accent,
      )}
    </View>
  );
}
