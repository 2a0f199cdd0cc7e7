import {useState, type ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useServices} from '../../context/ServicesContext';
import {problemOf} from '../../domain/errors';
import {describeError} from '../../i18n/describeError';

/** Shown when the data won't open or a screen crashes. It never resets anything. */
export function RecoveryScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const [shareError, setShareError] = useState<unknown>(null);
  const code = problemOf(error)?.code;
  const unreadable = code === 'databaseDamaged' || code === 'databaseNewer';
  const cause = describeError(t, error);
  return (
    <Screen title={t('common.appName')} titleTone="primary" titleSize="figure">
      {shareError !== null && (
        <Banner accent="danger" message={describeError(t, shareError)} />
      )}
      <EmptyState
        icon={unreadable ? 'database-alert-outline' : 'alert-circle-outline'}
        title={t(
          unreadable ? 'common.recovery.unreadable' : 'common.recovery.crashed',
        )}
        hint={
          unreadable ? cause : `${t('common.recovery.crashedHint')}\n\n${cause}`
        }>
        <Button large title={t('common.retry')} onPress={resetErrorBoundary} />
        <Button
          kind="soft"
          icon="export-variant"
          title={t('common.recovery.shareFile')}
          onPress={() => sharing.shareDatabase().catch(setShareError)}
        />
      </EmptyState>
    </Screen>
  );
}
