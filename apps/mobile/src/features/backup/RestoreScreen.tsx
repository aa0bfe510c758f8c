import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CenteredMessage,
  NavigationBar,
  presentToast,
  ScrollScreen,
  useAnnouncement,
} from '@/components';
import { useRuntime } from '@/runtime';
import type { PickedFile } from '@/services';
import { ProgressBar } from './ProgressBar';
import {
  RestoreError,
  restoreFromBackup,
  restoreFromFile,
  type RestoreErrorCode,
} from './restore-diary';
import { RestoreOptions } from './RestoreOptions';
import { RestoreResult } from './RestoreResult';
import { useProgress } from './use-progress';

function getErrorCode(error: Error): RestoreErrorCode {
  return error instanceof RestoreError ? error.code : 'readFailed';
}

function RestoreProgress({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  const title = t('backup.restore.working');
  useAnnouncement(title);

  return (
    <ScrollScreen>
      <CenteredMessage isBusy title={title} message={t('backup.restore.workingMessage')}>
        <ProgressBar label={title} percent={percent} />
      </CenteredMessage>
    </ScrollScreen>
  );
}

function RestoreFailure(props: { code: RestoreErrorCode; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.errors.${props.code}.title`);
  useAnnouncement(title);

  return (
    <ScrollScreen
      header={<NavigationBar />}
      footer={<Button label={t('common.tryAgain')} onPress={props.onRetry} />}
    >
      <CenteredMessage
        icon={FileExclamationPoint}
        title={title}
        message={t(`backup.errors.${props.code}.message`)}
      />
    </ScrollScreen>
  );
}

export function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [percent, reportProgress] = useProgress();

  const restore = useMutation({
    onMutate: () => reportProgress(0),
    mutationFn: (source: PickedFile | 'backup') =>
      source === 'backup'
        ? restoreFromBackup(runtime, reportProgress)
        : restoreFromFile(runtime.store, source, reportProgress),
    onSettled: (_summary, error) => {
      // The work goes on after a swipe back, and its outcome must still be told.
      if (navigation.isFocused()) return;
      presentToast(
        error ? t(`backup.errors.${getErrorCode(error)}.message`) : t('backup.result.finished'),
      );
    },
  });
  const picker = useMutation({
    mutationFn: () => runtime.services.fileExchange.pickFile(),
    onSuccess: (file) => file && restore.mutate(file),
    onError: () => presentToast(t('backup.errors.readFailed.message')),
  });

  if (restore.isPending) return <RestoreProgress percent={percent} />;
  if (restore.isSuccess) return <RestoreResult summary={restore.data} />;
  if (restore.isError) {
    return <RestoreFailure code={getErrorCode(restore.error)} onRetry={restore.reset} />;
  }
  return (
    <RestoreOptions
      isPicking={picker.isPending}
      onPickFile={() => picker.mutate()}
      onRestoreBackup={() => restore.mutate('backup')}
    />
  );
}
