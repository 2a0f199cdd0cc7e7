import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pill} from '../../components/Pill';
import {Text, type TextProps} from '../../components/Text';
import {layout} from '../../theme/layout';
import type {Accent} from '../../theme/palette';
import type {IconName} from '../../types/icons';
import type {ReservationStatus} from '../../types/records';

const LOOKS: Record<ReservationStatus, {accent: Accent; icon: IconName}> = {
  waiting: {accent: 'warning', icon: 'clock-outline'},
  handed_over: {accent: 'success', icon: 'check-bold'},
  cancelled: {accent: 'danger', icon: 'cancel'},
};

interface Props extends Pick<TextProps, 'role' | 'size' | 'tone'> {
  label: string;
  status: ReservationStatus;
  /** When it was handed over. */
  time?: string | null;
}

export function LabelAndStatus({
  label,
  status,
  time,
  ...text
}: Props): ReactElement {
  const {t} = useTranslation();
  const word = t(`reservations.status.${status}`);
  return (
    <View style={layout.spread}>
      <Text
        bold
        {...text}
        style={[styles.label, status === 'cancelled' && styles.struck]}>
        {label}
      </Text>
      <Pill {...LOOKS[status]} label={time ? `${word} ${time}` : word} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {maxWidth: '100%'},
  struck: {textDecorationLine: 'line-through'},
});
