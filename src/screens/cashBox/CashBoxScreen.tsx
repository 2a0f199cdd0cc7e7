import {Card} from '@rneui/themed';
import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useStoreQuery} from '../../context/useStoreQuery';
import {balanceOf} from '../../domain/cashBox';
import {stillWaiting} from '../../domain/reservationList';
import {sumTotals} from '../../domain/totals';
import type {ScreenProps} from '../../types/routes';
import {CountFooter} from './CountFooter';
import {ExpectedCard} from './ExpectedCard';
import {InHandList} from './InHandList';
import {NoFloat} from './NoFloat';
import {PastCounts} from './PastCounts';
import {PileFields} from './PileFields';
import {useCashForm} from './useCashForm';
import {WaitingList} from './WaitingList';

const PARTS = ['cash', 'waiting', 'inHand'] as const;

/** Opening and closing the booth. A count in progress survives a look at the other two parts. */
export function CashBoxScreen({
  navigation,
}: ScreenProps<'CashBox'>): ReactElement {
  const {t} = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('cash');
  const eventId = useBooth(({event}) => event.id);
  const revenue = useBooth(({hours}) => sumTotals(hours).revenue);
  const reservations = useBooth(booth => booth.reservations);
  const waiting = useMemo(
    () => stillWaiting(reservations ?? []),
    [reservations],
  );
  const box = useStoreQuery(
    useCallback(store => store.readCashBox(eventId), [eventId]),
  );
  const balance = box?.float && balanceOf(box.float, box.moves, revenue);
  const form = useCashForm();
  useLeaveGuard(form.formState.isDirty);

  const switcher = (
    <Segmented
      label={t('cashBox.title')}
      options={PARTS.map(value => ({
        value,
        label: t(`cashBox.parts.${value}`, {count: waiting.length}),
      }))}
      value={part}
      onChange={setPart}
    />
  );
  return (
    <Screen
      title={t('cashBox.title')}
      onBack={navigation.goBack}
      scroll={part === 'cash'}
      footer={
        part === 'cash' &&
        balance && (
          <CountFooter
            form={form}
            expected={balance.expected}
            lastCount={box.counts.at(-1)}
          />
        )
      }>
      {part === 'waiting' && (
        <WaitingList header={switcher} waiting={waiting} />
      )}
      {part === 'inHand' && <InHandList header={switcher} />}
      {part === 'cash' && (
        <>
          {switcher}
          {box?.float === null && <NoFloat />}
          {box?.float && balance && (
            <>
              <ExpectedCard
                float={box.float}
                moves={box.moves}
                balance={balance}
              />
              <Card>
                <Text bold role="heading">
                  {t('cashBox.countTheBox')}
                </Text>
                <PileFields form={form} />
              </Card>
              {box.counts.length > 0 && <PastCounts counts={box.counts} />}
            </>
          )}
        </>
      )}
    </Screen>
  );
}
