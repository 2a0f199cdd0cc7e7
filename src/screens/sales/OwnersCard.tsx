import {Card} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ItemName} from '../../components/items/ItemName';
import {Text} from '../../components/Text';
import {useBooth} from '../../context/BoothContext';
import {totalsByOwner, type OwnerTotals} from '../../domain/totals';
import {layout} from '../../theme/layout';
import {formatYen} from '../../utils/numbers';
import {formatUnits} from './counts';

function OwnerRow({owner, units, revenue}: OwnerTotals): ReactElement {
  const {t} = useTranslation();
  const name = owner ?? t('items.editor.ownBooth');
  const count = formatUnits(t, units);
  const amount = formatYen(revenue);
  return (
    <View
      accessible
      role="group"
      aria-label={[name, count, amount].join(t('common.listSeparator'))}
      style={layout.row}>
      <View style={layout.fill}>
        <ItemName name={name} />
        <Text size="small" tone="secondary">
          {count}
        </Text>
      </View>
      <Text bold size="large">
        {amount}
      </Text>
    </View>
  );
}

/** Absent unless something is sold on consignment. */
export function OwnersCard(): ReactElement | null {
  const {t} = useTranslation();
  const owners = totalsByOwner(useBooth(booth => booth.items));
  if (owners.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text bold role="heading">
        {t('sales.byOwner')}
      </Text>
      {owners.map(totals => (
        <OwnerRow key={totals.owner ?? ''} {...totals} />
      ))}
    </Card>
  );
}
