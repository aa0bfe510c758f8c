import { CREDIT_COSTS, type DayKey } from '@sotto/shared';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/components';
import { useFinishDay } from '@/features/coaching';
import { useHasTrialEnded } from '@/features/credits';
import { TypeSheet } from '@/features/entries';
import { MicrophoneButton, RecordingSheet, useRecordingControl } from '@/features/recording';
import { SPACING } from '@/theme';
import { SideControl } from './SideControl';

/** Type, the microphone and Finish & Coach, with the sheets that they open. */
export function DiaryControls({ currentDayKey }: { currentDayKey: DayKey }): ReactElement {
  const { t } = useTranslation();
  const typeSheet = useDisclosure();
  const recordingControl = useRecordingControl('entry');
  const finishDay = useFinishDay(currentDayKey);
  const hasTrialEnded = useHasTrialEnded();

  return (
    <View style={styles.controls}>
      <SideControl
        label={t('diary.type')}
        icon={Keyboard}
        variant="secondary"
        onPress={typeSheet.open}
      />
      <MicrophoneButton label={t('diary.record')} onPress={recordingControl.start} />
      <SideControl
        label={finishDay.label}
        detail={
          hasTrialEnded ? t('common.creditCount', { count: CREDIT_COSTS.session }) : undefined
        }
        icon={Sunset}
        variant={finishDay.isAvailable && !finishDay.isBusy ? 'primary' : 'disabled'}
        onPress={finishDay.finish}
      />
      <TypeSheet isOpen={typeSheet.isOpen} onClose={typeSheet.close} />
      <RecordingSheet control={recordingControl} onTypeInstead={typeSheet.open} />
      {finishDay.confirmationSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
