import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ReservationStatusPill} from '../../../components/ReservationStatusPill';
import {Text} from '../../../components/Text';
import {layout} from '../../../theme/layout';
import type {Reservation} from '../../../types/records';
import {widthInEms} from '../../../utils/textWidth';

/** A longer label in the largest type would push the items off the screen. */
const SHORT_LABEL_EMS = 16;

export function CustomerCard({
  reservation: {customerLabel, note, status},
}: {
  reservation: Reservation;
}): ReactElement {
  const short = widthInEms(customerLabel) <= SHORT_LABEL_EMS;
  return (
    <Card>
      <View>
        <View style={layout.spread}>
          <Text
            bold
            role="heading"
            size={short ? 'display' : 'title'}
            style={layout.shrink}>
            {customerLabel}
          </Text>
          <ReservationStatusPill status={status} />
        </View>
        {note !== null && <Text tone="secondary">{note}</Text>}
      </View>
    </Card>
  );
}
