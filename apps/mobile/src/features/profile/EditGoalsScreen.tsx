import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar, useNavigateBack } from '@/components';
import { useProfile, useUpdateProfile } from '@/runtime';
import { GoalsForm } from './GoalsForm';

export function EditGoalsScreen(): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <GoalsForm
      header={<NavigationBar />}
      initialGoals={useProfile().goals}
      submitLabel={t('common.save')}
      onSubmit={(goals) => updateProfile.mutate({ goals }, { onSuccess: navigateBack })}
    />
  );
}
