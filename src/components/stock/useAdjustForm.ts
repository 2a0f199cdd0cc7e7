import {useState} from 'react';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {requiredText} from '../../domain/input';
import {ledgerOf} from '../../domain/stock';
import {
  copiesTyped,
  deltaOfEntry,
  parseCopies,
  REASONS,
  type EntryMode,
  type Reason,
} from '../../domain/stockEntry';
import type {Catalog, Item} from '../../types/records';
import {shortName} from '../../utils/names';
import {formatDelta} from '../../utils/numbers';
import {useConfirmDiscard} from '../forms/useConfirmDiscard';
import {heldBack, type Held} from './heldBack';

interface Entry {
  copies: string;
  ownReason: string;
}

interface AdjustForm {
  control: Control<Entry>;
  mode: EntryMode;
  reason: Reason;
  /** Changes when the number is set other than by typing. It keys the field. */
  revision: number;
  /** What saving would do. Null while the number can't be read. */
  delta: number | null;
  held: Held | null;
  chooseMode(mode: EntryMode): void;
  chooseReason(reason: Reason): void;
  step(by: 1 | -1): void;
  save(): void;
  /** Asks first if something was entered. */
  close(): void;
}

export function useAdjustForm(
  item: Item,
  catalog: Catalog,
  onClose: () => void,
): AdjustForm {
  const {t} = useTranslation();
  const {store, haptics} = useServices();
  const toast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const {control, handleSubmit, setValue, getValues, clearErrors} =
    useForm<Entry>({
      defaultValues: {copies: '1', ownReason: ''},
    });
  const [mode, setMode] = useState<EntryMode>('remove');
  const [reason, chooseReason] = useState(REASONS[mode][0]);
  const [revision, setRevision] = useState(0);
  const [tried, setTried] = useState<Pick<AdjustForm, 'delta' | 'held'>>();
  const shown = copiesTyped(useWatch({control, name: 'copies'}), mode);
  const delta =
    shown === null ? null : deltaOfEntry(mode, shown, item, catalog);

  function firstCopies(forMode: EntryMode): number {
    return forMode === 'count' ? ledgerOf(item, catalog).inHand : 1;
  }

  function putCopies(copies: number): void {
    setValue('copies', String(copies));
    clearErrors('copies');
    setRevision(count => count + 1);
  }

  async function record(entry: Entry): Promise<void> {
    const copies = parseCopies(entry.copies, mode);
    const words =
      reason === 'other'
        ? requiredText(entry.ownReason)
        : t(`items.stock.reasons.${reason}`);
    let recorded = deltaOfEntry(mode, copies, item, catalog);
    if (mode === 'count') {
      recorded = await store.countStock(item.id, copies, words);
    } else {
      await store.adjustStock(item.id, recorded, words);
    }
    haptics.play('success');
    toast.show(
      t(recorded === 0 ? 'items.stock.matches' : 'items.stock.adjusted', {
        name: shortName(item.name),
        delta: formatDelta(recorded),
        reason: shortName(words),
      }),
    );
    onClose();
  }

  const save = useAction(() =>
    handleSubmit(async entry =>
      setTried({delta, held: await heldBack(record(entry))}),
    )(),
  );

  return {
    control,
    mode,
    reason,
    revision,
    delta,
    held: tried?.delta === delta ? tried.held : null,
    chooseMode(next) {
      setMode(next);
      if (reason !== 'other' && next !== mode) {
        chooseReason(REASONS[next][0]);
      }
      // A count and a difference are not the same kind of number.
      if ((next === 'count') !== (mode === 'count')) {
        putCopies(firstCopies(next));
      }
    },
    chooseReason,
    step(by) {
      const next = (copiesTyped(getValues('copies'), mode) ?? 0) + by;
      if (copiesTyped(String(next), mode) !== null) {
        putCopies(next);
      }
    },
    save,
    async close() {
      const changed =
        shown !== firstCopies(mode) || getValues('ownReason') !== '';
      if (!changed || (await confirmDiscard())) {
        onClose();
      }
    },
  };
}
