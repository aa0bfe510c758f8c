import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAppStateListener, usePreferences } from '@/runtime';
import { useServices } from '@/services';

interface AppLockState {
  isLocked: boolean;
  /** Also true, without a lock, while the app switcher or a system sheet is over the app. */
  isCovered: boolean;
  unlock: () => void;
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppInForeground(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** Locks at launch and in the background, and shows the system's prompt once for each lock. */
export function useAppLock(): AppLockState {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const { isAppLockEnabled } = usePreferences();
  const [isLocked, setIsLocked] = useState(isAppLockEnabled);
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  const isPromptDueRef = useRef(isAppLockEnabled);
  const isPromptOpenRef = useRef(false);

  const authentication = useMutation({
    // With no passcode nobody can authenticate, and staying locked would shut the owner out.
    mutationFn: async () =>
      !(await authenticator.hasPasscode()) ||
      authenticator.authenticate({
        promptMessage: t('appLock.unlockPrompt'),
        cancelLabel: t('common.cancel'),
      }),
    onSettled: (isAuthenticated) => {
      isPromptOpenRef.current = false;
      if (isAuthenticated) setIsLocked(false);
    },
  });

  function unlock(): void {
    if (isPromptOpenRef.current) return;
    isPromptOpenRef.current = true;
    isPromptDueRef.current = false;
    authentication.mutate();
  }

  useAppStateListener('background', () => {
    // Android's passcode screen sends the app to the background. Locking for it would loop.
    if (!isAppLockEnabled || isPromptOpenRef.current) return;
    setIsLocked(true);
    isPromptDueRef.current = true;
  });

  const presentDuePrompt = useEffectEvent(() => {
    if (isPromptDueRef.current) unlock();
  });
  useEffect(() => {
    if (isLocked && isInForeground) presentDuePrompt();
  }, [isLocked, isInForeground]);

  const { mutate: setPreviewHidden } = useMutation({
    mutationFn: (isHidden: boolean) => authenticator.setAppSwitcherPreviewHidden(isHidden),
  });
  // The call fails while Android has no current activity, so each return to the app repeats it.
  useEffect(() => {
    if (isInForeground) setPreviewHidden(isAppLockEnabled);
  }, [isAppLockEnabled, isInForeground, setPreviewHidden]);

  return { isLocked, isCovered: isLocked || (isAppLockEnabled && !isInForeground), unlock };
}
