import {useNavigation} from '@react-navigation/native';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {BackUp} from '../../components/backup/useBackUp';
import {useDialogs, type Choice} from '../../context/DialogContext';
import {useOpenEvent} from '../../context/OpenEventContext';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {releaseImages} from '../../services/releaseImages';
import type {EventSummary} from '../../types/booth';
import {shortName} from '../../utils/names';
import {formatCount} from '../../utils/numbers';

export type EventAction =
  'open' | 'menu' | 'edit' | 'duplicate' | 'backUp' | 'delete';
export type EventActor = (action: EventAction, event: EventSummary) => void;

export function eventChoices(t: TFunction): Choice<EventAction>[] {
  return [
    {value: 'edit', label: t('common.edit'), icon: 'pencil-outline'},
    {value: 'duplicate', label: t('common.duplicate'), icon: 'content-copy'},
    {value: 'backUp', label: t('backup.one'), icon: 'tray-arrow-up'},
    {
      value: 'delete',
      label: t('common.delete'),
      icon: 'trash-can-outline',
      destructive: true,
    },
  ];
}

function describeLoss(t: TFunction, event: EventSummary): string {
  const counted = (what: 'sales' | 'waiting', count: number): string =>
    t(`events.delete.${what}`, {count, figure: formatCount(count)});
  return t('events.delete.message', {
    sales: counted('sales', event.saleCount),
    waiting: counted('waiting', event.waitingCount),
  });
}

export function useEventActions(backUp: BackUp['backUp']): EventActor {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const openEvent = useOpenEvent();

  const handlers: Record<
    EventAction,
    (event: EventSummary) => void | Promise<void>
  > = {
    async open({id}) {
      await openEvent(id);
      navigation.navigate('Hub');
    },
    async menu(event) {
      const action = await dialogs.choose({
        title: shortName(event.name),
        choices: eventChoices(t),
      });
      if (action) {
        await handlers[action](event);
      }
    },
    edit: ({id}) => navigation.navigate('EventEditor', {eventId: id}),
    duplicate: ({id}) => navigation.navigate('EventEditor', {duplicateOf: id}),
    backUp: ({id, name}) => backUp([id], t('backup.fileOfOne', {name})),
    async delete(event) {
      const confirmed = await dialogs.confirm({
        title: t('events.delete.title', {name: shortName(event.name)}),
        message: describeLoss(t, event),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (confirmed) {
        const images = await services.store.deleteEvent(event.id);
        toast.show(t('events.delete.done'));
        await releaseImages(services, images);
      }
    },
  };
  return useAction(async (action: EventAction, event: EventSummary) =>
    handlers[action](event),
  );
}
