import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {yieldToUi, type OnProgress} from '../../utils/batches';
import {Sheet} from '../overlays/Sheet';
import {ProgressBar} from '../ProgressBar';

type Task = 'writing' | 'reading' | 'restoring';

/** The bar moves in this many steps, so that 500 photos don't cost 500 redraws. */
const STEPS = 25;

interface Progress {
  /** Covers the app while a job runs, so that nothing changes under it. */
  sheet: ReactElement | null;
  track<T>(task: Task, job: (onProgress: OnProgress) => Promise<T>): Promise<T>;
}

export function useProgress(): Progress {
  const {t} = useTranslation();
  const [running, setRunning] = useState<Task | null>(null);
  const [step, setStep] = useState(0);
  return {
    sheet: running && (
      <Sheet
        title={t(`backup.progress.${running}`)}
        closeButton={false}
        onClose={() => undefined}>
        <ProgressBar label={t('backup.wait')} fraction={step / STEPS} />
      </Sheet>
    ),
    async track(task, job) {
      setRunning(task);
      setStep(0);
      try {
        await yieldToUi();
        return await job(fraction => setStep(Math.floor(fraction * STEPS)));
      } finally {
        setRunning(null);
      }
    },
  };
}
