import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToday} from '../../../context/useToday';
import {formatMoment} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import {CARD_PADDING, GUTTER, RADIUS} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {Reservation} from '../../../types/records';
import {CustomerCard} from './CustomerCard';
import {GoodsCard} from './GoodsCard';
import {SaleLink} from './SaleLink';

/** A handed-over or cancelled reservation: read-only, under a warning that can't be missed. */
export function ClosedReservation({
  reservation,
}: {
  reservation: Reservation;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const {handedOverAt} = reservation;
  return (
    <Screen
      title={t('reservations.counter.closedTitle')}
      onBack={navigation.goBack}>
      <View accessible role="alert" style={[layout.row, styles.warning]}>
        <Icon
          name={handedOverAt ? 'alert' : 'cancel'}
          size={36}
          tone="danger"
        />
        <View style={layout.fill}>
          <Text bold size="title" tone="danger">
            {t(
              `reservations.counter.${handedOverAt ? 'already' : 'cancelled'}`,
            )}
          </Text>
          <Text>
            {handedOverAt
              ? t('reservations.counter.alreadyHint', {
                  time: formatMoment(t, handedOverAt, today),
                })
              : t('reservations.counter.cancelledHint')}
          </Text>
        </View>
      </View>
      <CustomerCard reservation={reservation} />
      <GoodsCard muted lines={reservation.lines} />
      <SaleLink reservationId={reservation.id} />
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  warning: {
    gap: GUTTER,
    padding: CARD_PADDING,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSoft,
  },
}));
