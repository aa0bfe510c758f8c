import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Callout,
  NavigationBar,
  PageTitle,
  presentToast,
  ScrollScreen,
  Text,
  TextLink,
} from '@/components';
import { useServices } from '@/services';

const SECTIONS = [
  { name: 'phone', icon: Smartphone },
  { name: 'backup', icon: CloudUpload },
  { name: 'provider', icon: Sparkles },
  { name: 'server', icon: Server },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const { config, system } = useServices();
  const { aiProviderName: provider, privacyPolicyUrl } = config;

  function openPolicy(url: string): void {
    system.openUrl(url).catch(() => presentToast(t('settings.privacy.policyFailed')));
  }

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        overline={t('settings.privacy.title')}
        title={t('settings.privacy.heading')}
        subtitle={t('settings.privacy.subtitle')}
      />
      {SECTIONS.map(({ name, icon }) => (
        <Callout
          key={name}
          icon={icon}
          title={t(`settings.privacy.sections.${name}.title`, { provider })}
        >
          {t(`settings.privacy.sections.${name}.body`, { provider })
            .split('\n\n')
            .map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
        </Callout>
      ))}
      {privacyPolicyUrl && (
        <TextLink
          label={t('settings.privacy.policyLink')}
          onPress={() => openPolicy(privacyPolicyUrl)}
        />
      )}
    </ScrollScreen>
  );
}
