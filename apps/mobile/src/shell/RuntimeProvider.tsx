import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { QueryFallback, ScrollScreen } from '@/components';
import { finishPendingWipe, WipeError, WipeScreen } from '@/features/backup';
import { i18n, selectDefaultLanguage } from '@/i18n';
import { openRuntime, RuntimeContext, type Runtime } from '@/runtime';
import { useServices } from '@/services';
import { FONT_FILES } from '@/theme';

type LaunchState =
  | { status: 'opening' | 'failed' | 'wiping' | 'wipeFailed' }
  | { status: 'ready'; runtime: Runtime };

/** Opens the store behind the splash screen. A failed read offers Retry, never an empty diary. */
export function RuntimeProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launch, setLaunch] = useState<LaunchState>({ status: 'opening' });
  const restart = useCallback(() => setLaunch({ status: 'opening' }), []);

  useEffect(() => {
    if (launch.status !== 'opening') return;
    finishPendingWipe(services, () => setLaunch({ status: 'wiping' }))
      .then(() => openRuntime(services))
      .then(
        (runtime) => setLaunch({ status: 'ready', runtime }),
        (error: unknown) => {
          void i18n.changeLanguage(selectDefaultLanguage(services.system.getLocale().languageTags));
          setLaunch({ status: error instanceof WipeError ? 'wipeFailed' : 'failed' });
        },
      );
  }, [launch.status, services]);

  const runtime = useMemo(
    () => (launch.status === 'ready' ? { ...launch.runtime, restart } : null),
    [launch, restart],
  );

  // Work that is still in flight must not write beneath the runtime that replaces this one.
  useEffect(() => () => void runtime?.store.close(), [runtime]);

  const isWaiting = launch.status === 'opening' || (!areFontsLoaded && !fontError);
  useEffect(() => {
    if (!isWaiting) hideSplashScreen();
  }, [isWaiting]);

  if (isWaiting) return null;
  if (launch.status === 'wiping' || launch.status === 'wipeFailed') {
    return <WipeScreen hasFailed={launch.status === 'wipeFailed'} onRetry={restart} />;
  }
  if (!runtime) {
    return (
      <ScrollScreen>
        <QueryFallback query={{ isError: true, refetch: restart }} />
      </ScrollScreen>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}
