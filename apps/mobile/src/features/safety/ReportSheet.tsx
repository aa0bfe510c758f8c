import { REPORT_REASONS, type ReportRequest } from '@sotto/shared';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ChoiceRow, presentToast, RowGroup, Sheet, Text } from '@/components';
import { useIsOnline, useRuntime } from '@/runtime';

interface ReportFormProps {
  kind: ReportRequest['kind'];
  onClose: () => void;
}

function ReportForm({ kind, onClose }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const { relay } = useRuntime();
  const isOnline = useIsOnline();
  const [selectedReason, setSelectedReason] = useState<ReportRequest['reason'] | null>(null);
  const report = useMutation({
    mutationFn: (reason: ReportRequest['reason']) => relay.sendReport({ kind, reason }),
    onSuccess: () => presentToast(t('safety.report.sent')),
  });

  return (
    <>
      <Text variant="headline" role="heading">
        {t(`safety.report.titles.${kind}`)}
      </Text>
      <Text color="textMuted">{t('safety.report.message')}</Text>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            label={t(`safety.report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
      {!isOnline && <Banner icon={CloudOff} message={t('errors.call.offline')} />}
      {isOnline && report.isError && (
        <Banner icon={TriangleAlert} tone="danger" message={t('safety.report.failed')} />
      )}
      <Button
        label={t('safety.report.send')}
        isDisabled={!selectedReason || !isOnline}
        isBusy={report.isPending}
        onPress={() => selectedReason && report.mutate(selectedReason, { onSuccess: onClose })}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </>
  );
}

export function ReportSheet(props: ReportFormProps & { isOpen: boolean }): ReactElement {
  const { kind, isOpen, onClose } = props;
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <ReportForm kind={kind} onClose={onClose} />
    </Sheet>
  );
}
