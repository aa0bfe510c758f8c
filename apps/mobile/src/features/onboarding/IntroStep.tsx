import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ScrollScreen } from '@/components';
import { IntroPanel, useIntro } from '@/features/recording';
import { useUpdateProfile } from '@/runtime';
import { StepHeader } from './StepHeader';

export function IntroStep(): ReactElement {
  const { t } = useTranslation();
  const { hasIntro } = useIntro();
  const updateProfile = useUpdateProfile();

  return (
    <ScrollScreen
      header={<StepHeader step="intro" />}
      footer={
        <Button
          label={t(hasIntro ? 'onboarding.finish' : 'onboarding.skipIntro')}
          variant={hasIntro ? 'primary' : 'secondary'}
          onPress={() => updateProfile.mutate({ onboarded: true })}
        />
      }
    >
      <IntroPanel />
    </ScrollScreen>
  );
}
