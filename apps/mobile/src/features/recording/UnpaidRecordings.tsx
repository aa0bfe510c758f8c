import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, useDisclosure } from '@/components';
import { useBalance } from '@/features/credits';
import { useRecordMutation } from '@/runtime';
import { readRecordings, setRequiredCredits, type Recording } from '@/storage/recordings';
import { useTranscriptionQueue } from './transcription-context';

const MAX_UNCONFIRMED_COST = 10;

function sumRequiredCredits(recordings: Recording[]): number {
  return recordings.reduce((total, recording) => total + (recording.requiredCredits ?? 0), 0);
}

/** Resumes the recordings that a 402 held back once there are credits, asking first if many. */
export function UnpaidRecordings(): ReactElement {
  const { t } = useTranslation();
  const queue = useTranscriptionQueue();
  const credits = useBalance()?.credits ?? null;
  const previousCredits = useRef<number | null>(null);
  const confirmation = useDisclosure();
  const [unconfirmed, setUnconfirmed] = useState<Recording[]>([]);

  const resumeMutation = useRecordMutation(async (store, recordings: Recording[]) => {
    for (const { id } of recordings) await setRequiredCredits(store, id, null);
    await queue.enqueueWaiting();
  });

  const checkMutation = useRecordMutation(async (store, isTopUp: boolean) => {
    const affordable = (await readRecordings(store)).filter(
      ({ requiredCredits }) => requiredCredits !== null && requiredCredits <= (credits ?? 0),
    );
    if (affordable.length === 0) return;
    if (sumRequiredCredits(affordable) <= MAX_UNCONFIRMED_COST) resumeMutation.mutate(affordable);
    else if (isTopUp) {
      setUnconfirmed(affordable);
      confirmation.open();
    }
  });

  const checkRecordings = useEffectEvent((isTopUp: boolean) => checkMutation.mutate(isTopUp));
  useEffect(() => {
    if (credits === null) return;
    const previous = previousCredits.current;
    previousCredits.current = credits;
    if (previous === null || credits > previous) checkRecordings(previous !== null);
  }, [credits]);

  return (
    <ConfirmationSheet
      isOpen={confirmation.isOpen}
      onClose={confirmation.close}
      icon={AudioLines}
      title={t('recording.approveTitle', { count: unconfirmed.length })}
      message={t('recording.approveMessage', { cost: sumRequiredCredits(unconfirmed) })}
      confirmLabel={t('recording.approve')}
      cancelLabel={t('common.notNow')}
      onConfirm={() => resumeMutation.mutate(unconfirmed)}
    />
  );
}
