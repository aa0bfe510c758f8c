import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, presentToast, type ButtonProps } from '@/components';
import { useRuntime } from '@/runtime';
import { exportDiary } from './export-diary';
import { ProgressBar } from './ProgressBar';
import { useProgress } from './use-progress';

export function ExportButton(props: Pick<ButtonProps, 'label' | 'variant'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [percent, reportProgress] = useProgress();
  const { mutate, isPending } = useMutation({
    onMutate: () => reportProgress(0),
    mutationFn: () => exportDiary(runtime, reportProgress),
    onSuccess: ({ damagedRecordCount: count }) => {
      if (count > 0) presentToast(t('backup.export.damaged', { count }));
    },
    onError: () => presentToast(t('backup.export.failed')),
  });

  return (
    <>
      {isPending && <ProgressBar label={t('backup.export.working')} percent={percent} />}
      <Button
        label={isPending ? t('backup.export.working') : props.label}
        variant={props.variant}
        icon={Share}
        isBusy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
