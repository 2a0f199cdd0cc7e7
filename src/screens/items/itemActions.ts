import type {TFunction} from 'i18next';
import type {Choice} from '../../context/DialogContext';
import type {Item} from '../../types/records';

export type ItemAction = 'duplicate' | 'toggleHidden' | 'delete';

/** What the editor and a row's menu both offer. */
export function itemActions(t: TFunction, item: Item): Choice<ItemAction>[] {
  return [
    {value: 'duplicate', icon: 'content-copy', label: t('common.duplicate')},
    item.hidden
      ? {
          value: 'toggleHidden',
          icon: 'eye-outline',
          label: t('items.actions.show'),
        }
      : {
          value: 'toggleHidden',
          icon: 'eye-off-outline',
          label: t('items.actions.hide'),
        },
    {
      value: 'delete',
      icon: 'trash-can-outline',
      label: t('common.delete'),
      destructive: true,
    },
  ];
}
