import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useBoothStore} from '../../../context/BoothContext';
import {useDialogs} from '../../../context/DialogContext';
import {useAction} from '../../../context/useAction';
import {found} from '../../../domain/errors';
import {shortName} from '../../../utils/names';
import {itemActions, type ItemAction} from '../itemActions';
import {useItemRemoval} from '../useItemRemoval';

/** The menu behind a long press on a row: a short cut to what the editor offers. */
export function useItemMenu(
  onAdjust: (itemId: string) => void,
): (itemId: string) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const booth = useBoothStore();
  const dialogs = useDialogs();
  const {setHidden, remove} = useItemRemoval();
  return useAction(async (itemId: string) => {
    const item = found(booth.getState().catalog.get(itemId));
    const action = await dialogs.choose<ItemAction | 'adjust'>({
      title: shortName(item.name),
      choices: [
        {
          value: 'adjust',
          icon: 'plus-minus-variant',
          label: t('common.adjustStock'),
        },
        ...itemActions(t, item),
      ],
    });
    if (action === 'adjust') {
      onAdjust(itemId);
    } else if (action === 'duplicate') {
      navigation.navigate('ItemEditor', {duplicateOf: itemId});
    } else if (action === 'toggleHidden') {
      await setHidden(item, !item.hidden);
    } else if (action === 'delete') {
      await remove(item);
    }
  });
}
