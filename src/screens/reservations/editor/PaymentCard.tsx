import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountRow} from '../../../components/AmountRow';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import type {Quote} from '../../../domain/reservations';
import {TEXT_SIZE} from '../../../theme/metrics';
import type {Sale} from '../../../types/records';

interface Props {
  quote: Quote;
  payment: Sale | null;
  prepaid: boolean;
  onPrepaid(prepaid: boolean): void;
}

export function PaymentCard({
  quote: {total, difference},
  payment,
  prepaid,
  onPrepaid,
}: Props): ReactElement {
  const {t} = useTranslation();
  const collecting = difference > 0;
  return (
    <Card>
      <AmountRow
        testID="reservation-total"
        label={t('common.total')}
        amount={total}
      />
      <SwitchRow
        label={t('reservations.prepaid')}
        detail={payment ? undefined : t('reservations.editor.prepaidHint')}
        value={prepaid}
        onChange={onPrepaid}
      />
      {payment && difference !== 0 && (
        <>
          <AmountRow
            label={t('reservations.editor.alreadyPaid')}
            amount={payment.total}
            fontSize={TEXT_SIZE.large}
          />
          <AmountRow
            testID="difference"
            label={t(
              `reservations.editor.${collecting ? 'toCollect' : 'toRefund'}`,
            )}
            amount={Math.abs(difference)}
            tone={collecting ? 'primary' : 'danger'}
          />
        </>
      )}
    </Card>
  );
}
