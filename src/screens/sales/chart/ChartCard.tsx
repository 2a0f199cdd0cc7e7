import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips} from '../../../components/Chips';
import {Text} from '../../../components/Text';
import {useBooth} from '../../../context/BoothContext';
import {daysWithSales} from '../../../domain/salesReport';
import {totalsOn} from '../../../domain/totals';
import {formatDay} from '../../../i18n/format';
import {layout} from '../../../theme/layout';
import type {Day, Totals} from '../../../types/records';
import {formatYen} from '../../../utils/numbers';
import {formatCounts} from '../counts';
import {HourChart} from './HourChart';

function DayTotals({totals}: {totals: Totals}): ReactElement {
  const {t} = useTranslation();
  return (
    <Text size="small" tone="secondary">
      <Text bold>{formatYen(totals.revenue)}</Text>
      {t('common.dot')}
      {formatCounts(t, totals)}
    </Text>
  );
}

/** One day at a time, starting with the latest. */
export function ChartCard(): ReactElement {
  const {t} = useTranslation();
  const hours = useBooth(booth => booth.hours);
  const [chosen, setChosen] = useState<Day | null>(null);
  const days = daysWithSales(hours).reverse();
  const day = days.find(candidate => candidate === chosen) ?? days[0];
  return (
    <Card>
      <View style={layout.row}>
        <Text bold role="heading" style={layout.fill}>
          {t('sales.byHour')}
        </Text>
        {day !== undefined && days.length === 1 && (
          <Text size="small" tone="secondary">
            {formatDay(t, day, 'short')}
          </Text>
        )}
      </View>
      {day !== undefined && days.length > 1 && (
        <>
          <Chips
            label={t('sales.day')}
            options={days.map(value => ({
              value,
              label: formatDay(t, value, 'short'),
            }))}
            value={day}
            onChange={setChosen}
          />
          <DayTotals totals={totalsOn(day, hours)} />
        </>
      )}
      {day === undefined ? (
        <Text tone="secondary">{t('sales.noChart')}</Text>
      ) : (
        <HourChart day={day} hours={hours} />
      )}
    </Card>
  );
}
