import { TRIAL_DAYS } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Logo, ScrollScreen, Text, TextLink } from '@/components';
import { BackupRestoreOffer } from '@/features/backup';
import { useProfile, useRecordMutation } from '@/runtime';
import { countDiaryRecords } from '@/storage/diary-records';
import { updatePreferences, updateProfile } from '@/storage/settings';
import { SPACING } from '@/theme';
import { LanguageChip } from './LanguageChip';
import { WelcomeFacts } from './WelcomeFacts';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { goals } = useProfile();

  const consentMutation = useRecordMutation(async (store, hasAiConsent: boolean) => {
    await updatePreferences(store, { hasAiConsent });
    // A restored diary brings its focus along, so only consent has to be asked again.
    // Goals without entries were chosen here, by a user who has since come back to this screen.
    const isRestored = goals.length > 0 && countDiaryRecords(store).entries > 0;
    if (isRestored) await updateProfile(store, { onboarded: true });
    else router.navigate('/onboarding/skill');
  });

  return (
    <ScrollScreen header={<LanguageChip />}>
      <View style={styles.hero}>
        <Logo width={168} />
        <Text variant="hero" role="heading" isCentered>
          {t('onboarding.title')}
        </Text>
        <Text variant="bodySerifLarge" color="textMuted" isCentered style={styles.subtitle}>
          {t('onboarding.subtitle')}
        </Text>
      </View>
      <WelcomeFacts />
      {/* Not a fixed footer: on a small screen, consent must come after what it is for. */}
      <View style={styles.actions}>
        <Button label={t('onboarding.agree')} onPress={() => consentMutation.mutate(true)} />
        <Text variant="caption" color="textMuted" isCentered>
          {t('onboarding.trialNote', { dayCount: TRIAL_DAYS })}
        </Text>
        <View style={styles.links}>
          <TextLink
            label={t('onboarding.withoutAi')}
            onPress={() => consentMutation.mutate(false)}
          />
          <BackupRestoreOffer />
        </View>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  subtitle: { maxWidth: 280 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg, marginBottom: -SPACING.lg },
});
