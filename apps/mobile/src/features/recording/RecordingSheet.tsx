import Keyboard from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Message, Sheet } from '@/components';
import { useServices } from '@/services';
import type { RecordingMonitor } from './recording-monitor';
import { RecordingPanel } from './RecordingPanel';
import type { RecordingControl } from './use-recording-control';

const MAX_UNCONFIRMED_DISCARD_SECONDS = 3;

interface RecordingSheetProps {
  control: RecordingControl;
  /** Offered when the microphone is denied. */
  onTypeInstead?: () => void;
}

export function RecordingSheet({ control, onTypeInstead }: RecordingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { view } = control;
  const monitor = view?.kind === 'recording' ? view.monitor : null;
  // Holding the monitor ties the question to one recording, so the next one starts without it.
  const [monitorToDiscard, setMonitorToDiscard] = useState<RecordingMonitor | null>(null);
  const isConfirmingDiscard = monitor !== null && monitor === monitorToDiscard;

  function handleCancel(): void {
    if (!monitor) control.close();
    else if (monitor.progress.elapsedSeconds <= MAX_UNCONFIRMED_DISCARD_SECONDS) control.discard();
    else setMonitorToDiscard(isConfirmingDiscard ? null : monitor);
  }

  function handleTypeInstead(): void {
    control.close();
    onTypeInstead?.();
  }

  return (
    <Sheet
      isOpen={control.isOpen}
      onClose={handleCancel}
      isDark={monitor !== null}
      isLocked={monitor !== null}
    >
      {monitor && !isConfirmingDiscard && (
        <RecordingPanel monitor={monitor} onStop={control.stop} onCancel={handleCancel} />
      )}
      {isConfirmingDiscard && (
        <Message
          icon={Trash}
          title={t('recording.discardTitle')}
          message={t('recording.discardMessage')}
        >
          <Button label={t('recording.keepRecording')} variant="accent" onPress={handleCancel} />
          <Button label={t('recording.discard')} variant="secondary" onPress={control.discard} />
        </Message>
      )}
      {view?.kind === 'denied' && (
        <Message
          icon={MicOff}
          title={t('recording.deniedTitle')}
          message={t(onTypeInstead ? 'recording.deniedMessage' : 'recording.deniedIntroMessage')}
        >
          <Button
            label={t('common.openSettings')}
            onPress={() => void system.openSettings().then(control.close)}
          />
          {onTypeInstead && (
            <Button
              label={t('entries.typeInstead')}
              icon={Keyboard}
              variant="secondary"
              onPress={handleTypeInstead}
            />
          )}
        </Message>
      )}
      {view?.kind === 'saveFailed' && (
        <Message
          icon={TriangleAlert}
          title={t('recording.saveFailedTitle')}
          message={t('recording.saveFailedMessage')}
        >
          <Button label={t('common.tryAgain')} onPress={view.retry} />
          <Button label={t('common.notNow')} variant="secondary" onPress={control.close} />
        </Message>
      )}
    </Sheet>
  );
}
