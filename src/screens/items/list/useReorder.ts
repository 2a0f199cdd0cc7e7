import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DragEndParams} from 'react-native-draggable-flatlist';
import {useBoothStore} from '../../../context/BoothContext';
import {useDialogs} from '../../../context/DialogContext';
import {useServices} from '../../../context/ServicesContext';
import {useToast} from '../../../context/ToastContext';
import {useAction} from '../../../context/useAction';
import {found} from '../../../domain/errors';
import {MOVES, targetOfMove, type Move} from '../../../domain/itemOrder';
import type {IconName} from '../../../types/icons';
import {shortName} from '../../../utils/names';

const ICONS: Record<Move, IconName> = {
  top: 'arrow-collapse-up',
  up: 'arrow-up',
  down: 'arrow-down',
  bottom: 'arrow-collapse-down',
};

interface Reorder {
  /** A dropped row stays where it fell while the write is on its way. */
  order: string[];
  drop(drag: DragEndParams<string>): void;
  askWhere(itemId: string): void;
}

export function useReorder(itemIds: string[]): Reorder {
  const {t} = useTranslation();
  const {store} = useServices();
  const booth = useBoothStore();
  const dialogs = useDialogs();
  const toast = useToast();
  const [unsaved, setUnsaved] = useState<string[] | null>(null);
  const order = unsaved ?? itemIds;

  const askWhere = useAction(async (itemId: string) => {
    const choices = MOVES.filter(move => targetOfMove(move, itemId, order)).map(
      value => ({
        value,
        icon: ICONS[value],
        label: t(`items.list.moves.${value}`),
      }),
    );
    if (choices.length === 0) {
      return;
    }
    const {name} = found(booth.getState().catalog.get(itemId));
    const move = await dialogs.choose({title: shortName(name), choices});
    if (move) {
      await store.moveItem(itemId, found(targetOfMove(move, itemId, order)));
    }
  });

  return {
    order,
    askWhere,
    // Not an action: a second drag must be queued behind the first, not dropped.
    async drop({from, to, data}) {
      const [itemId, targetId] = [order[from], order[to]];
      if (itemId && targetId && itemId !== targetId) {
        setUnsaved(data);
        await store.moveItem(itemId, targetId).catch(toast.showError);
        setUnsaved(latest => (latest === data ? null : latest));
      }
    },
  };
}
