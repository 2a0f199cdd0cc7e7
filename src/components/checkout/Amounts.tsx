import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../theme/layout';
import {RADIUS, SHADOW} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {formatYen} from '../../utils/numbers';
import {Figure} from '../Figure';
import {Text} from '../Text';

const PADDING = 14;
const LABEL_ROOM = 100;

interface Props {
  summary: string;
  units: number;
  total: number;
  received: number;
  width: number;
  tight: boolean;
  changeSize: number;
}

export function Amounts({
  summary,
  units,
  total,
  received,
  width,
  tight,
  changeSize,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const figure = tight
    ? {fontSize: 24, maxWidth: width / 2 - PADDING - 4}
    : {fontSize: 32, maxWidth: width - LABEL_ROOM - 2 * PADDING};
  const label = tight
    ? ({size: 'tiny', tone: 'secondary'} as const)
    : {style: layout.fill};
  const covered = received >= total;
  const tone = covered ? 'success' : 'warning';
  return (
    <>
      <View style={[styles.card, tight && styles.tightCard]}>
        {!tight && (
          <Text size="small" tone="secondary" numberOfLines={1}>
            {summary}
          </Text>
        )}
        <View style={!tight && layout.row}>
          <Text {...label} numberOfLines={1}>
            {t('common.total')}
            {t('common.dot')}
            {t('common.units', {count: units})}
          </Text>
          <Figure {...figure} testID="checkout-total" text={formatYen(total)} />
        </View>
        <View style={tight ? styles.end : [layout.row, styles.ruled]}>
          <Text {...label}>{t('common.received')}</Text>
          <Figure
            {...figure}
            testID="received"
            tone="primary"
            text={formatYen(received)}
          />
        </View>
      </View>
      <View
        accessible
        aria-live="polite"
        style={[
          layout.row,
          styles.result,
          covered ? styles.change : styles.short,
        ]}>
        <Text bold tone={tone} style={layout.fill}>
          {t(covered ? 'common.change' : 'register.short')}
        </Text>
        <Figure
          testID={covered ? 'change' : 'short'}
          tone={tone}
          text={formatYen(Math.abs(received - total))}
          fontSize={covered ? changeSize : 32}
          maxWidth={width - LABEL_ROOM - PADDING}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    paddingHorizontal: PADDING,
    paddingVertical: 8,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
    boxShadow: SHADOW.card,
  },
  tightCard: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: 4,
  },
  end: {alignItems: 'flex-end'},
  ruled: {
    marginTop: 4,
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  result: {flexGrow: 1, paddingHorizontal: PADDING, borderRadius: RADIUS},
  change: {backgroundColor: colors.successSoft},
  short: {backgroundColor: colors.warningSoft},
}));
