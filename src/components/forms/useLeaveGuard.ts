import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext';

export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  return () =>
    dialogs.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
}

/** Asks before a changed form is left. Call the result after saving, to leave with no question. */
export function useLeaveGuard(changed: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);
  usePreventRemove(changed, async ({data}) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    saved.current = true;
  };
}
