import { useMutation, useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Callout,
  NavigationBar,
  PageTitle,
  presentToast,
  RowGroup,
  ScrollScreen,
  SwitchRow,
  Text,
} from '@/components';
import { useAppStateListener, usePreferences, useUpdatePreferences } from '@/runtime';
import { useServices } from '@/services';

export function AppLockScreen(): ReactElement {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { isAppLockEnabled } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  const passcodeQuery = useQuery({
    queryKey: ['hasPasscode'],
    queryFn: () => authenticator.hasPasscode(),
    staleTime: 0,
  });
  useAppStateListener('active', () => void passcodeQuery.refetch());
  const isPasscodeMissing = passcodeQuery.data === false;

  // One success shows that the person who turns the lock on can open it.
  const enableLock = useMutation({
    mutationFn: () =>
      authenticator.authenticate({
        promptMessage: t('appLock.enablePrompt'),
        cancelLabel: t('common.cancel'),
      }),
    onSettled: (isAuthenticated) => {
      if (isAuthenticated) updatePreferences.mutate({ isAppLockEnabled: true });
      else presentToast(t('appLock.notEnabled'));
    },
  });

  function handleChange(isOn: boolean): void {
    if (!isOn) updatePreferences.mutate({ isAppLockEnabled: false });
    else if (isPasscodeMissing) presentToast(t('appLock.noPasscodeMessage'));
    else if (!enableLock.isPending) enableLock.mutate();
  }

  return (
    <ScrollScreen header={<NavigationBar />}>
      <PageTitle
        overline={t('appLock.title')}
        title={t('appLock.heading')}
        subtitle={t('appLock.introduction')}
      />
      <RowGroup>
        <SwitchRow
          icon={Lock}
          label={t('appLock.toggle')}
          isOn={isAppLockEnabled}
          onChange={handleChange}
        />
      </RowGroup>
      {isPasscodeMissing ? (
        <Callout icon={KeyRound} tone="accent" title={t('appLock.noPasscodeTitle')}>
          <Text>{t('appLock.noPasscodeMessage')}</Text>
        </Callout>
      ) : (
        <Text variant="caption" color="textMuted">
          {t('appLock.note')}
        </Text>
      )}
    </ScrollScreen>
  );
}
