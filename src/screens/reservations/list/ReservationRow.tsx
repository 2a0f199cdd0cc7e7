import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useBooth} from '../../../context/BoothContext';
import {formatLines, formatMoment} from '../../../i18n/format';
import {
  CARD_PADDING,
  GAP,
  GUTTER,
  RADIUS,
  SHADOW,
} from '../../../theme/metrics';
import {themedStyles} from '../../../theme/themedStyles';
import type {Day} from '../../../types/records';
import {shortName} from '../../../utils/names';
import {LabelAndStatus} from '../LabelAndStatus';
import {RowActions, type RowProps} from './RowActions';

export const ReservationRow = memo(function Row({
  today,
  ...row
}: RowProps & {today: Day}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {customerLabel, lines, note, status, handedOverAt} = row.reservation;
  const items = useBooth(booth => formatLines(t, lines, booth.catalog));
  const waiting = status === 'waiting';
  const tone = waiting ? 'text' : 'secondary';
  return (
    <View testID="reservation" style={styles.card}>
      <Touchable
        once
        onPress={() => row.onOpen(row.reservation)}
        style={[styles.summary, waiting && styles.aboveActions]}>
        <LabelAndStatus
          size="title"
          tone={tone}
          label={shortName(customerLabel)}
          status={status}
          time={handedOverAt && formatMoment(t, handedOverAt, today)}
        />
        <Text tone={tone} numberOfLines={3}>
          {items}
        </Text>
        {note !== null && (
          <Text size="small" tone="secondary" numberOfLines={2}>
            {note}
          </Text>
        )}
      </Touchable>
      {waiting && <RowActions {...row} />}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {
    marginBottom: GAP,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  summary: {gap: 2, paddingHorizontal: CARD_PADDING, paddingVertical: GUTTER},
  aboveActions: {paddingBottom: 4},
}));
