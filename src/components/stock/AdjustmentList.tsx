import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStoreQuery} from '../../context/useStoreQuery';
import {useToday} from '../../context/useToday';
import {formatMoment} from '../../i18n/format';
import type {RegisterStore} from '../../services/RegisterStore';
import {layout} from '../../theme/layout';
import {GAP} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import {shortName} from '../../utils/names';
import {formatDelta} from '../../utils/numbers';
import {Button} from '../Button';
import {Text} from '../Text';

const LATEST = 5;

/** Newest first. Older ones wait behind a button. */
export function AdjustmentList({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const [whole, setWhole] = useState(false);
  const adjustments = useStoreQuery(
    useCallback(
      (store: RegisterStore) => store.listAdjustments(itemId),
      [itemId],
    ),
  );
  if (!adjustments?.length) {
    return null;
  }
  const shown = adjustments.slice(whole ? 0 : -LATEST).reverse();
  return (
    <>
      <View
        role="list"
        aria-label={t('items.stock.adjustments')}
        style={styles.list}>
        {shown.map(({id, at, reason, delta}) => (
          <View key={id} accessible role="listitem" style={layout.row}>
            <Text size="small" tone="secondary">
              {formatMoment(t, at, today)}
            </Text>
            <Text style={layout.fill}>{shortName(reason)}</Text>
            <Text bold>{formatDelta(delta)}</Text>
          </View>
        ))}
      </View>
      {shown.length < adjustments.length && (
        <Button
          kind="plain"
          title={t('items.stock.showAll', {count: adjustments.length})}
          onPress={() => setWhole(true)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(colors => ({
  list: {
    gap: 4,
    paddingTop: GAP,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
