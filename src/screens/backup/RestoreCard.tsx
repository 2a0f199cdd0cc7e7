import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useProgress} from '../../components/backup/useProgress';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {TopicCard} from '../../components/TopicCard';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import {useAction} from '../../context/useAction';
import {describeError} from '../../i18n/describeError';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from '../../services/backup/limits';
import type {IncomingFile} from '../../services/files';
import {BackupContents, type Review} from './BackupContents';

interface Props {
  idsHere: readonly string[];
  onRestored(): void;
}

export function RestoreCard({idsHere, onRestored}: Props): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const toast = useToast();
  const progress = useProgress();
  const [review, setReview] = useState<Review | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  async function restoreFrom(file: IncomingFile): Promise<void> {
    const backup = await progress.track('reading', async onProgress => {
      const {readBackup} = await import('../../services/backup/readBackup');
      return readBackup(file, onProgress);
    });
    const confirmed = await new Promise(answer => setReview({backup, answer}));
    setReview(null);
    if (!confirmed) {
      return;
    }
    await progress.track('restoring', async onProgress => {
      const {restoreBackup} =
        await import('../../services/backup/restoreBackup');
      await restoreBackup(services, backup, t('common.copyMark'), onProgress);
    });
    toast.show(t('backup.restored', {count: backup.events.length}));
    onRestored();
  }

  const chooseFile = useAction(async () => {
    try {
      const file = await services.filePicker.pick(MAX_BACKUP_BYTES);
      if (file) {
        await restoreFrom(file).finally(() =>
          file.release().catch(() => undefined),
        );
      }
    } catch (error) {
      setFailure(describeError(t, error));
    }
  });

  return (
    <TopicCard
      icon="tray-arrow-down"
      title={t('backup.restore')}
      text={t('backup.restoreText', {max: MAX_BACKUP_MEGABYTES})}>
      <Button
        once
        large
        kind="soft"
        title={t('backup.choose')}
        onPress={chooseFile}
      />
      {progress.sheet}
      {review && <BackupContents {...review} idsHere={idsHere} />}
      {failure !== null && (
        <Sheet title={t('backup.failed')} onClose={() => setFailure(null)}>
          <Banner accent="danger" message={failure} />
        </Sheet>
      )}
    </TopicCard>
  );
}
