import {useTranslation} from 'react-i18next';
import {useBoothStore} from '../../context/BoothContext';
import {useDialogs} from '../../context/DialogContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {checkDeletable} from '../../domain/items';
import {describeError} from '../../i18n/describeError';
import {releaseImages} from '../../services/releaseImages';
import type {Item} from '../../types/records';
import {shortName} from '../../utils/names';

interface ItemRemoval {
  setHidden(item: Item, hidden: boolean): Promise<void>;
  /** Asks first, and offers to hide an item that can't be deleted. True if it was deleted. */
  remove(item: Item): Promise<boolean>;
}

export function useItemRemoval(): ItemRemoval {
  const {t} = useTranslation();
  const services = useServices();
  const booth = useBoothStore();
  const dialogs = useDialogs();
  const toast = useToast();
  const {store} = services;

  async function setHidden(item: Item, hidden: boolean): Promise<void> {
    await store.setItemHidden(item.id, hidden);
    toast.show(
      t(hidden ? 'items.actions.hidden' : 'items.actions.shown', {
        name: shortName(item.name),
      }),
    );
  }

  async function offerToHide(item: Item, refusal: unknown): Promise<void> {
    if (item.hidden) {
      throw refusal;
    }
    const agreed = await dialogs.confirm({
      title: t('items.actions.cannotDelete'),
      message: describeError(t, refusal),
      confirmLabel: t('items.actions.hide'),
    });
    if (agreed) {
      await setHidden(item, true);
    }
  }

  async function remove(item: Item): Promise<boolean> {
    const hasHistory = await store.hasHistory(item.id);
    try {
      checkDeletable(item, hasHistory, booth.getState().items);
    } catch (refusal) {
      await offerToHide(item, refusal);
      return false;
    }
    const name = shortName(item.name);
    const agreed = await dialogs.confirm({
      title: t('items.actions.deleteTitle', {name}),
      message: t('items.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) {
      await store.deleteItem(item.id);
      await releaseImages(services, [item.image]);
      toast.show(t('items.actions.deleted', {name}));
    }
    return agreed;
  }

  return {setHidden, remove};
}
