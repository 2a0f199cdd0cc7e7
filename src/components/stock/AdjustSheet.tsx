import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBooth} from '../../context/BoothContext';
import {requiredText} from '../../domain/input';
import {ledgerOf} from '../../domain/stock';
import {ENTRY_MODES, parseCopies, REASONS} from '../../domain/stockEntry';
import {layout} from '../../theme/layout';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/themedStyles';
import type {Item} from '../../types/records';
import {shortName} from '../../utils/names';
import {formatCount, formatDelta} from '../../utils/numbers';
import {Button} from '../Button';
import {Chips} from '../Chips';
import {FormField} from '../forms/FormField';
import {IconButton} from '../IconButton';
import {Sheet} from '../overlays/Sheet';
import {Segmented} from '../Segmented';
import {Text} from '../Text';
import {useSafeWindow} from '../useSafeWindow';
import {HeldBanner} from './HeldBanner';
import {StockLedger} from './StockLedger';
import {useAdjustForm} from './useAdjustForm';

function Outcome({
  inHand,
  delta,
}: {
  inHand: number;
  delta: number | null;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const after = inHand + (delta ?? 0);
  const words = t(delta === 0 ? 'items.stock.matches' : 'items.stock.outcome', {
    before: formatCount(inHand),
    after: delta === null ? '?' : formatCount(after),
    delta: delta === null ? '?' : formatDelta(delta),
  });
  return (
    <Text bold tone={after < 0 ? 'danger' : 'text'} style={styles.outcome}>
      {words}
    </Text>
  );
}

/** Takes copies out, puts them in or records a count, for an item that has stock of its own. */
export function AdjustSheet({
  item,
  onClose,
}: {
  item: Item;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const catalog = useBooth(booth => booth.catalog);
  const form = useAdjustForm(item, catalog, onClose);
  const {control, mode, held} = form;
  const {width, height} = useSafeWindow();
  const inRow = !held && width > height;
  const footer = (
    <View style={inRow ? layout.row : layout.stack}>
      {held ? (
        <HeldBanner held={held} onFollow={onClose} />
      ) : (
        <Outcome inHand={ledgerOf(item, catalog).inHand} delta={form.delta} />
      )}
      <Button
        once
        large
        title={t('common.save')}
        onPress={form.save}
        style={inRow && styles.save}
      />
    </View>
  );
  return (
    <Sheet title={shortName(item.name)} onClose={form.close} footer={footer}>
      <Segmented
        label={t('items.stock.mode')}
        options={ENTRY_MODES.map(value => ({
          value,
          label: t(`items.stock.modes.${value}`),
        }))}
        value={mode}
        onChange={form.chooseMode}
      />
      <FormField
        key={form.revision}
        control={control}
        name="copies"
        label={t(`items.stock.copies.${mode}`)}
        parse={typed => parseCopies(typed, mode)}
        inputMode="numeric"
        selectTextOnFocus
        accessory={
          <View style={styles.steps}>
            <IconButton
              icon="minus"
              label={t('items.stock.fewer')}
              onPress={() => form.step(-1)}
            />
            <IconButton
              icon="plus"
              label={t('items.stock.more')}
              onPress={() => form.step(1)}
            />
          </View>
        }
      />
      {mode === 'count' && (
        <Text size="small" tone="secondary">
          {t('items.stock.countHint')}
        </Text>
      )}
      <Chips
        wrap
        label={t('items.stock.reason')}
        options={REASONS[mode].map(value => ({
          value,
          label: t(`items.stock.reasons.${value}`),
        }))}
        value={form.reason}
        onChange={form.chooseReason}
      />
      {form.reason === 'other' && (
        <FormField
          control={control}
          name="ownReason"
          label={t('items.stock.ownReason')}
          parse={requiredText}
          autoFocus
        />
      )}
      <View style={styles.ledger}>
        <StockLedger item={item} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles(colors => ({
  outcome: {flexGrow: 1, flexShrink: 1, textAlign: 'center'},
  save: {width: '40%'},
  steps: {flexDirection: 'row'},
  ledger: {paddingTop: GUTTER, borderTopWidth: 1, borderColor: colors.border},
}));
