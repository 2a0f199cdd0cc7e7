import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {amountDue} from '../../../domain/handOver';
import {formatPrice} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import {CARD_PADDING, GUTTER, TOUCH_LARGE} from '../../../theme/metrics';
import type {Reservation} from '../../../types/records';

export interface RowProps {
  reservation: Reservation;
  onOpen(reservation: Reservation): void;
  onMore(reservation: Reservation): void;
}

/** The foot of a waiting reservation's row: what is due, and the way to hand it over. */
export function RowActions({
  reservation,
  onOpen,
  onMore,
}: RowProps): ReactElement {
  const {t} = useTranslation();
  const due = useBooth(({catalog}) => amountDue(reservation, catalog));
  const label = reservation.customerLabel;
  return (
    <View style={[layout.spread, styles.foot]}>
      {reservation.prepaid ? (
        <Pill accent="success" label={t('reservations.prepaid')} />
      ) : (
        <Text bold size="figure">
          {formatPrice(t, due)}
        </Text>
      )}
      <View style={styles.buttons}>
        <IconButton
          once
          icon="dots-vertical"
          tone="secondary"
          label={t('reservations.moreFor', {label})}
          onPress={() => onMore(reservation)}
        />
        <Button
          once
          kind="soft"
          title={t('reservations.handOver')}
          aria-label={t('reservations.list.handOverTo', {label})}
          onPress={() => onOpen(reservation)}
          style={styles.handOver}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {columnGap: 0, paddingHorizontal: CARD_PADDING, paddingBottom: GUTTER},
  buttons: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto'},
  handOver: {minWidth: 100, minHeight: TOUCH_LARGE, paddingHorizontal: 10},
});
