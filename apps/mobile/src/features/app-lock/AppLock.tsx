import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button, CenteredMessage, Logo, ScrollScreen } from '@/components';
import { useColors } from '@/theme';
import { useAppLock } from './use-app-lock';

function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useTranslation();

  // Android's Back would otherwise reach the screens and sheets beneath.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollScreen
      footer={<Button label={t('appLock.unlock')} icon={LockOpen} onPress={onUnlock} />}
    >
      <CenteredMessage title={t('appLock.lockedTitle')} message={t('appLock.lockedMessage')} />
    </ScrollScreen>
  );
}

/** Covers `children` while the app is locked. They stay mounted, so no work in progress is lost. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { isLocked, isCovered, unlock } = useAppLock();

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      {/* A view that may collapse moves its native children whenever `aria-hidden` changes. */}
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          {isLocked ? (
            <LockScreen onUnlock={unlock} />
          ) : (
            <View style={styles.logo}>
              <Logo />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  logo: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
