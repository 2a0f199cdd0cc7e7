import type {ReactElement} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../context/useAction';
import {useProgress} from './useProgress';

export interface BackUp {
  progressSheet: ReactElement | null;
  /** Writes the file and opens the share sheet. `title` starts the file's name. */
  backUp(eventIds: readonly string[], title: string): Promise<void>;
}

export function useBackUp(): BackUp {
  const services = useServices();
  const progress = useProgress();
  const backUp = useAction(
    async (eventIds: readonly string[], title: string) => {
      const file = await progress.track('writing', async onProgress => {
        const {writeBackup} = await import('../../services/backup/writeBackup');
        return writeBackup(services, eventIds, title, onProgress);
      });
      await file.share();
    },
  );
  return {progressSheet: progress.sheet, backUp};
}
