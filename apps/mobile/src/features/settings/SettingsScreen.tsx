import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableRow, GroupTitle, PageTitle, RowGroup, ScrollScreen, Text } from '@/components';
import { BalanceCard } from '@/features/credits';
import { SKILL_ICONS } from '@/features/profile';
import { useIntro } from '@/features/recording';
import { useReminderSummary } from '@/features/reminders';
import { LANGUAGE_NAMES } from '@/i18n';
import { usePreferences, useProfile } from '@/runtime';
import { useServices } from '@/services';

type LinkRowProps = Omit<ComponentProps<typeof PressableRow>, 'onPress'> & { href: string };

function LinkRow({ href, ...rowProps }: LinkRowProps): ReactElement {
  return <PressableRow {...rowProps} onPress={() => router.navigate(href)} />;
}

function FocusRows(): ReactElement {
  const { t } = useTranslation();
  const { skill, goals } = useProfile();
  const { hasIntro } = useIntro();
  return (
    <RowGroup>
      <LinkRow
        href="/settings/skill"
        icon={SKILL_ICONS[skill]}
        label={t('settings.rows.skill')}
        value={t(`profile.skills.${skill}.name`)}
      />
      <LinkRow
        href="/settings/goals"
        icon={Target}
        label={t('settings.rows.goals')}
        value={t('settings.goalCount', { count: goals.length })}
      />
      <LinkRow
        href="/settings/intro"
        icon={AudioLines}
        label={t('settings.rows.intro')}
        value={t(hasIntro ? 'settings.introRecorded' : 'settings.introMissing')}
      />
    </RowGroup>
  );
}

function AppRows(): ReactElement {
  const { t } = useTranslation();
  const { lang } = useProfile();
  const { isAppLockEnabled, hasAiConsent } = usePreferences();
  const reminderSummary = useReminderSummary();
  return (
    <RowGroup>
      <LinkRow
        href="/settings/reminders"
        icon={Bell}
        label={t('reminders.title')}
        value={reminderSummary}
      />
      <LinkRow
        href="/settings/language"
        icon={Languages}
        label={t('profile.language')}
        value={LANGUAGE_NAMES[lang]}
      />
      <LinkRow
        href="/settings/app-lock"
        icon={Lock}
        label={t('appLock.title')}
        value={t(isAppLockEnabled ? 'common.on' : 'common.off')}
      />
      <LinkRow
        href="/settings/ai"
        icon={Sparkles}
        label={t('settings.ai.title')}
        value={t(hasAiConsent ? 'common.on' : 'common.off')}
      />
    </RowGroup>
  );
}

function DataRows(): ReactElement {
  const { t } = useTranslation();
  const { isBackupEnabled } = usePreferences();
  return (
    <RowGroup>
      <LinkRow href="/settings/data" icon={Share} label={t('settings.rows.export')} />
      <LinkRow
        href="/settings/data"
        icon={CloudUpload}
        label={t('settings.rows.backup')}
        value={t(isBackupEnabled ? 'common.on' : 'common.off')}
      />
      <LinkRow href="/restore" icon={ArchiveRestore} label={t('settings.rows.restore')} />
      <LinkRow href="/settings/recovery" icon={KeyRound} label={t('settings.rows.recovery')} />
      <LinkRow
        href="/settings/delete"
        icon={Trash}
        label={t('settings.rows.delete')}
        isDestructive
      />
    </RowGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <ScrollScreen
      isTab
      header={<PageTitle overline={t('settings.overline')} title={t('settings.title')} />}
    >
      <BalanceCard />
      <GroupTitle title={t('settings.groups.focus')} />
      <FocusRows />
      <GroupTitle title={t('settings.groups.app')} />
      <AppRows />
      <GroupTitle title={t('settings.groups.data')} />
      <DataRows />
      <GroupTitle title={t('settings.groups.about')} />
      <RowGroup>
        <LinkRow href="/help" icon={HeartHandshake} label={t('safety.help.title')} />
        <LinkRow href="/privacy" icon={ShieldCheck} label={t('settings.privacy.title')} />
      </RowGroup>
      <Text variant="caption" color="textMuted" isCentered>
        {t('safety.disclaimer')}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {t('settings.version', { version: config.appVersion })}
      </Text>
    </ScrollScreen>
  );
}
