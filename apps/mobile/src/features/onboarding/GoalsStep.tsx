import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalsForm } from '@/features/profile';
import { usePreferences, useProfile, useUpdateProfile } from '@/runtime';
import { StepHeader } from './StepHeader';

export function GoalsStep(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const { hasAiConsent } = usePreferences();

  function handleSubmit(goals: string[]): void {
    // Without AI there is no coach for an intro to reach.
    if (!hasAiConsent) updateProfile.mutate({ goals, onboarded: true });
    else updateProfile.mutate({ goals }, { onSuccess: () => router.navigate('/onboarding/intro') });
  }

  return (
    <GoalsForm
      header={<StepHeader step="goals" />}
      initialGoals={useProfile().goals}
      submitLabel={t('common.continue')}
      onSubmit={handleSubmit}
    />
  );
}
