import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Fab} from '../../components/Fab';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useEvents} from '../../context/useEvents';
import type {ScreenProps} from '../../types/routes';
import {EventList} from './EventList';

export function EventListScreen({
  navigation,
}: ScreenProps<'EventList'>): ReactElement {
  const {t} = useTranslation();
  const events = useEvents();
  const isEmpty = events?.length === 0;
  const create = {
    title: t('events.new'),
    onPress: (): void => navigation.navigate('EventEditor', {}),
  };
  return (
    <Screen
      title={t('common.appName')}
      titleTone="primary"
      titleSize="figure"
      scroll={isEmpty}
      actions={
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      {isEmpty && (
        <EmptyState
          icon="storefront-outline"
          title={t('events.none')}
          hint={t('events.noneHint')}>
          <Button large icon="plus" {...create} />
        </EmptyState>
      )}
      {events && !isEmpty && (
        <>
          <EventList events={events} />
          <Fab once {...create} />
        </>
      )}
    </Screen>
  );
}
