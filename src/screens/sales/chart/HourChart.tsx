import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {G, Rect, Text as SvgText} from 'react-native-svg';
import {useCardSpace} from '../../../components/useCardSpace';
import {hoursOfDay} from '../../../domain/salesReport';
import {formatDay} from '../../../i18n/format';
import {FONT} from '../../../theme/metrics';
import {usePalette} from '../../../theme/themedStyles';
import type {Day, HourTotals} from '../../../types/records';
import {formatYen} from '../../../utils/numbers';
import {chartLayout} from './chartLayout';

interface Props {
  day: Day;
  hours: readonly HourTotals[];
}

export function HourChart({day, hours}: Props): ReactElement {
  const {t} = useTranslation();
  const colors = usePalette();
  const space = useCardSpace();
  const {height, fontSize, bars} = chartLayout(
    hoursOfDay(day, hours).map(({hour, revenue, saleCount}) => ({
      name: t('sales.hour', {hour}),
      amount: saleCount > 0 ? formatYen(revenue) : '',
      value: revenue,
    })),
    space,
  );
  const font = {fontSize, fontFamily: FONT.regular};
  const inWords = t('sales.chart', {
    day: formatDay(t, day, 'short'),
    hours: bars
      .map(({name, value}) => `${name} ${formatYen(value)}`)
      .join(t('common.listSeparator')),
  });
  return (
    <View accessible role="img" aria-label={inWords}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${space.width} ${height}`}>
        {bars.map(({name, amount, box, nameAt, amountAt}) => (
          <G key={name}>
            <SvgText {...font} {...nameAt} fill={colors.secondary}>
              {name}
            </SvgText>
            {amount !== '' && (
              <>
                <Rect {...box} rx={3} fill={colors.primary} />
                <SvgText {...font} {...amountAt} fill={colors.text}>
                  {amount}
                </SvgText>
              </>
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
