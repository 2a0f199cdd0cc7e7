import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {FormField} from '../../components/forms/FormField';
import {useLeaveGuard} from '../../components/forms/useLeaveGuard';
import type {HeaderProps} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useOpenEvent} from '../../context/OpenEventContext';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import {optionalText, requiredText} from '../../domain/input';
import {copyEvent} from '../../services/copyEvent';
import type {EventSummary} from '../../types/booth';
import {newId} from '../../utils/newId';
import {CopyItemsCard} from './CopyItemsCard';
import {DateField} from './DateField';
import type {EventValues} from './eventValues';

interface Props extends HeaderProps {
  /** Undefined for a new event. */
  eventId: string | undefined;
  events: readonly EventSummary[];
  initial: EventValues;
  /** The event is saved and ready for the hub. */
  onOpened(): void;
}

export function EventForm({
  eventId,
  events,
  initial,
  onOpened,
  ...header
}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const openEvent = useOpenEvent();
  const [id] = useState(eventId ?? newId);
  const {control, handleSubmit, formState} = useForm({defaultValues: initial});
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const sources = events.filter(event => event.itemCount > 0);

  const save = useAction(
    handleSubmit(async ({sourceId, carry, ...fields}) => {
      const draft = {...fields, id};
      await (sourceId === null
        ? services.store.saveEvent(draft)
        : copyEvent(services, sourceId, draft, carry));
      // Copying photos takes a while. By now the operator may be selling in another event.
      if (navigation.isFocused()) {
        await openEvent(id);
        allowLeaving();
        onOpened();
      }
    }),
  );

  return (
    <Screen
      {...header}
      footer={
        <Button
          once
          large
          title={t('common.save')}
          busy={formState.isSubmitting}
          onPress={save}
        />
      }>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('events.name')}
          parse={requiredText}
        />
        <DateField control={control} />
        {(['venue', 'boothLabel'] as const).map(name => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`events.${name}`)}
            placeholder={t('events.optional')}
            parse={optionalText}
          />
        ))}
      </Card>
      {eventId === undefined && sources.length > 0 && (
        <CopyItemsCard control={control} sources={sources} />
      )}
    </Screen>
  );
}
