import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Callout,
  NavigationBar,
  PageTitle,
  RowGroup,
  ScrollScreen,
  SwitchRow,
  Text,
  TextLink,
} from '@/components';
import { usePreferences, useUpdatePreferences } from '@/runtime';
import { useServices } from '@/services';

export function AiConsentScreen(): ReactElement {
  const { t } = useTranslation();
  const provider = useServices().config.aiProviderName;
  const { hasAiConsent } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        overline={t('settings.ai.title')}
        title={t('settings.ai.heading')}
        subtitle={t('settings.ai.introduction', { provider })}
      />
      <RowGroup>
        <SwitchRow
          label={t('settings.ai.toggle', { provider })}
          description={t('settings.ai.toggleDescription')}
          isOn={hasAiConsent}
          onChange={(isOn) => updatePreferences.mutate({ hasAiConsent: isOn })}
        />
      </RowGroup>
      <Callout icon={Sparkles} tone="muted" title={t('settings.ai.needsTitle')}>
        <Text>{t('settings.ai.needsMessage')}</Text>
      </Callout>
      <Callout icon={Smartphone} tone="muted" title={t('settings.ai.withoutTitle')}>
        <Text>{t('settings.ai.withoutMessage')}</Text>
      </Callout>
      <TextLink label={t('settings.ai.privacyLink')} onPress={() => router.navigate('/privacy')} />
    </ScrollScreen>
  );
}
