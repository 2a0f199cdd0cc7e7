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
