import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SkillForm } from '@/features/profile';
import { useUpdateProfile } from '@/runtime';
import { StepHeader } from './StepHeader';

export function SkillStep(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <SkillForm
      header={<StepHeader step="skill" />}
      initialSkill={null}
      submitLabel={t('common.continue')}
      onSubmit={(skill) =>
        updateProfile.mutate({ skill }, { onSuccess: () => router.navigate('/onboarding/goals') })
      }
    />
  );
}
