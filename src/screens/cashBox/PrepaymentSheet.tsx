import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, type ListRenderItem} from 'react-native';
import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useToday} from '../../context/useToday';
import {wentThroughBox} from '../../domain/cashBox';
import {formatMoment} from '../../i18n/format';
import {GAP} from '../../theme/metrics';
import type {CashMove} from '../../types/cashBox';
import {indexById} from '../../utils/collections';
import {shortName} from '../../utils/names';
import {formatYenDelta} from '../../utils/numbers';

interface Props {
  /** Prepayments and their refunds, oldest first. */
  moves: readonly CashMove[];
  onClose(): void;
}

export function PrepaymentSheet({moves, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const {store} = useServices();
  const toast = useToast();
  const today = useToday();
  const reservations = useBooth(booth => booth.reservations);
  const byId = useMemo(() => indexById(reservations ?? []), [reservations]);

  const renderMove: ListRenderItem<CashMove> = ({item: move}) => {
    const ticked = wentThroughBox(move, moves);
    const time = formatMoment(t, move.at, today);
    return (
      <ListRow
        role="checkbox"
        aria-checked={ticked}
        icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        label={shortName(
          byId.get(move.reservationId ?? '')?.customerLabel ?? '',
        )}
        detail={t(move.amount > 0 ? 'cashBox.paidAt' : 'cashBox.refundedAt', {
          time,
        })}
        // Not `useAction`, which would drop a tick made while the last one is being saved.
        onPress={() =>
          store.tickCashMove(move.id, !ticked).catch(toast.showError)
        }>
        <Text bold size="large">
          {formatYenDelta(move.amount)}
        </Text>
      </ListRow>
    );
  };

  return (
    <Sheet
      title={t('cashBox.prepayments')}
      onClose={onClose}
      closeButton={false}
      scroll={false}
      footer={<Button once large title={t('common.done')} onPress={onClose} />}>
      <FlatList
        data={moves}
        renderItem={renderMove}
        ListHeaderComponent={
          <Text tone="secondary" style={styles.hint}>
            {t('cashBox.prepaymentsHint')}
          </Text>
        }
        windowSize={5}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: 16, paddingBottom: GAP},
  hint: {paddingBottom: GAP},
});
