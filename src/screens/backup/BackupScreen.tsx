import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBackUp} from '../../components/backup/useBackUp';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {TopicCard} from '../../components/TopicCard';
import {useEvents} from '../../context/useEvents';
import type {ScreenProps} from '../../types/routes';
import {RestoreCard} from './RestoreCard';

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  const {t} = useTranslation();
  const eventIds = useEvents()?.map(event => event.id);
  const {backUp, progressSheet} = useBackUp();
  const isEmpty = eventIds?.length === 0;
  return (
    <Screen title={t('backup.title')} onBack={navigation.goBack}>
      {eventIds && (
        <>
          <TopicCard
            icon="tray-arrow-up"
            title={t('backup.save')}
            text={t(isEmpty ? 'backup.nothing' : 'backup.saveText')}>
            <Button
              once
              large
              disabled={isEmpty}
              title={t('backup.saveAll')}
              onPress={() => backUp(eventIds, t('backup.fileOfAll'))}
            />
          </TopicCard>
          <RestoreCard
            idsHere={eventIds}
            onRestored={() => navigation.popTo('EventList')}
          />
        </>
      )}
      {progressSheet}
    </Screen>
  );
}
