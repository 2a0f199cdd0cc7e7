import {Card, Divider} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountRow} from '../../components/AmountRow';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chevron} from '../../components/Chevron';
import {ListRow} from '../../components/ListRow';
import {Text} from '../../components/Text';
import {useToday} from '../../context/useToday';
import {
  prepaymentsIn,
  tickedPrepayments,
  type CashBalance,
} from '../../domain/cashBox';
import {dayOf} from '../../domain/time';
import {formatMoment} from '../../i18n/format';
import {layout} from '../../theme/layout';
import {TEXT_SIZE} from '../../theme/metrics';
import type {CashFloat, CashMove} from '../../types/cashBox';
import {FloatEditor} from './FloatEditor';
import {PrepaymentSheet} from './PrepaymentSheet';

interface Props {
  float: CashFloat;
  moves: readonly CashMove[];
  balance: CashBalance;
}

/** How the expected cash adds up, with the ways to put it right. */
export function ExpectedCard({float, moves, balance}: Props): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [open, setOpen] = useState<
    'prepayments' | 'correct' | 'restart' | null
  >(null);
  const close = (): void => setOpen(null);
  const prepayments = prepaymentsIn(moves);
  const ticked = tickedPrepayments(moves);
  return (
    <Card>
      {dayOf(float.at) < today && <Banner message={t('cashBox.oldFloat')} />}
      <Text size="small" tone="secondary">
        {t('cashBox.since', {time: formatMoment(t, float.at, today)})}
      </Text>
      <AmountRow
        label={t('cashBox.float')}
        amount={float.amount}
        fontSize={TEXT_SIZE.large}
      />
      <AmountRow
        label={t('cashBox.taken')}
        signed
        amount={balance.taken}
        fontSize={TEXT_SIZE.large}
      />
      {balance.givenBack > 0 && (
        <AmountRow
          label={t('cashBox.givenBack')}
          signed
          amount={-balance.givenBack}
          fontSize={TEXT_SIZE.large}
        />
      )}
      {prepayments.length > 0 && (
        <AmountRow
          label={t('cashBox.prepaidInBox')}
          signed
          amount={balance.prepaidInBox}
          fontSize={TEXT_SIZE.large}
        />
      )}
      <Divider width={1} />
      <AmountRow
        tone="text"
        label={t('cashBox.expected')}
        amount={balance.expected}
      />
      {prepayments.length > 0 && (
        <ListRow
          once
          icon="format-list-checks"
          label={t('cashBox.prepayments')}
          detail={t('cashBox.ticked', {
            ticked: ticked.length,
            all: prepayments.length,
          })}
          onPress={() => setOpen('prepayments')}>
          <Chevron />
        </ListRow>
      )}
      <View style={layout.row}>
        <Button
          once
          kind="soft"
          title={t('cashBox.correct')}
          onPress={() => setOpen('correct')}
          style={layout.fill}
        />
        <Button
          once
          kind="soft"
          title={t('cashBox.restart')}
          onPress={() => setOpen('restart')}
          style={layout.fill}
        />
      </View>
      {open === 'prepayments' && (
        <PrepaymentSheet moves={prepayments} onClose={close} />
      )}
      {open === 'correct' && (
        <FloatEditor correcting={float.amount} onClose={close} />
      )}
      {open === 'restart' && <FloatEditor onClose={close} />}
    </Card>
  );
}
