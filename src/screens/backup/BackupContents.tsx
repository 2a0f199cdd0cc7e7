import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../components/Button';
import {ItemName} from '../../components/items/ItemName';
import {Sheet} from '../../components/overlays/Sheet';
import {Text} from '../../components/Text';
import {imagesOf} from '../../domain/eventCopy';
import {completedSales} from '../../domain/sales';
import {dayOf, timeOf} from '../../domain/time';
import {formatDay} from '../../i18n/format';
import type {Backup} from '../../services/backup/readBackup';
import {layout} from '../../theme/layout';
import {GAP} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {EventRecords} from '../../types/booth';
import {sumOf} from '../../utils/collections';
import {formatCount, formatYen} from '../../utils/numbers';

export interface Review {
  backup: Backup;
  answer(restore: boolean): void;
}

function EventContents({
  records,
  isHere,
}: {
  records: EventRecords;
  isHere: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {event, items, reservations} = records;
  const sales = completedSales(records.sales);
  const counted = (
    what: 'photos' | 'sales' | 'reservations',
    count: number,
  ): string => t(`backup.${what}`, {count, figure: formatCount(count)});
  return (
    <View accessible role="group" tabIndex={0} style={styles.event}>
      <View style={[layout.row, styles.heading]}>
        <ItemName bold name={event.name} />
        <Text bold>{formatYen(sumOf(sales, sale => sale.total))}</Text>
      </View>
      <Text size="small" tone="secondary">
        {formatDay(t, event.date, 'full')}
      </Text>
      <Text size="small" tone="secondary">
        {[
          t('events.kinds', {count: items.length}),
          counted('photos', imagesOf(records).length),
          counted('sales', sales.length),
          counted('reservations', reservations.length),
        ].join(t('common.dot'))}
      </Text>
      {isHere && (
        <Text bold size="small" tone="warning">
          {t('backup.asCopy')}
        </Text>
      )}
    </View>
  );
}

export function BackupContents({
  backup: {savedAt, events},
  answer,
  idsHere,
}: Review & {idsHere: readonly string[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Sheet
      title={t('backup.contents')}
      scroll={false}
      onClose={() => answer(false)}
      footer={
        <Button
          once
          large
          title={t('backup.confirm', {count: events.length})}
          onPress={() => answer(true)}
        />
      }>
      <Text tone="secondary" style={styles.savedAt}>
        {t('backup.savedAt', {
          day: formatDay(t, dayOf(savedAt), 'full'),
          time: timeOf(savedAt),
        })}
      </Text>
      <FlatList
        data={events}
        renderItem={({item}) => (
          <EventContents
            records={item}
            isHere={idsHere.includes(item.event.id)}
          />
        )}
      />
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  savedAt: {paddingHorizontal: 16, paddingBottom: GAP},
  heading: {justifyContent: 'space-between'},
  event: {
    marginHorizontal: 16,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
