import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalsForm } from '@/features/profile';
import { useProfile, useUpdateProfile } from '@/runtime';
import { StepHeader } from './StepHeader';

export function GoalsStep(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <GoalsForm
      header={<StepHeader step="goals" />}
      initialGoals={useProfile().goals}
      submitLabel={t('common.continue')}
      onSubmit={(goals) =>
        updateProfile.mutate({ goals }, { onSuccess: () => router.navigate('/onboarding/intro') })
      }
    />
  );
}
