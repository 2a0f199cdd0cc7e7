import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useEvents} from '../../context/useEvents';
import {useToday} from '../../context/useToday';
import {nameOfCopy} from '../../domain/copyName';
import type {ScreenProps} from '../../types/routes';
import {EventForm} from './EventForm';

export function EventEditorScreen({
  navigation,
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  const {t} = useTranslation();
  const events = useEvents();
  const today = useToday();
  const {eventId, duplicateOf} = route.params;
  const purpose = eventId ? 'edit' : duplicateOf ? 'duplicate' : 'new';
  const header = {title: t(`events.${purpose}`), onBack: navigation.goBack};
  if (!events) {
    return <Screen {...header} />;
  }
  const edited = events.find(({id}) => id === eventId);
  const original = events.find(({id}) => id === duplicateOf);
  const model = edited ?? original;
  return (
    <EventForm
      {...header}
      eventId={eventId}
      events={events}
      initial={{
        name: original
          ? nameOfCopy(original.name, t('common.copyMark'))
          : (edited?.name ?? ''),
        date: edited?.date ?? today,
        venue: model?.venue ?? '',
        boothLabel: model?.boothLabel ?? '',
        sourceId: original?.id ?? null,
        carry: 'left',
      }}
      onOpened={() => navigation.replace('Hub')}
    />
  );
}
