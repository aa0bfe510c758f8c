import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkillForm } from '@/features/profile';
import { useProfile, useUpdateProfile } from '@/runtime';
import { StepHeader } from './StepHeader';

export function SkillStep(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const profile = useProfile();
  // A new profile holds a default skill, which is the user's choice only once goals follow it.
  const chosenSkill = profile.goals.length > 0 ? profile.skill : null;
  return (
    <SkillForm
      header={<StepHeader step="skill" />}
      initialSkill={chosenSkill}
      submitLabel={t('common.continue')}
      onSubmit={(skill) =>
        updateProfile.mutate({ skill }, { onSuccess: () => router.navigate('/onboarding/goals') })
      }
    />
  );
}
