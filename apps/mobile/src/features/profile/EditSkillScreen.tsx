import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar, useNavigateBack } from '@/components';
import { useProfile, useUpdateProfile } from '@/runtime';
import { SkillForm } from './SkillForm';

export function EditSkillScreen(): ReactElement {
  const navigateBack = useNavigateBack();
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  return (
    <SkillForm
      header={<NavigationBar />}
      initialSkill={useProfile().skill}
      submitLabel={t('common.save')}
      onSubmit={(skill) => updateProfile.mutate({ skill }, { onSuccess: navigateBack })}
    />
  );
}
