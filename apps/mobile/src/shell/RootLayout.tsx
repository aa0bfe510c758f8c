import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetLayer, SheetProvider, ToastLayer } from '@/components';
import { AppLock } from '@/features/app-lock';
import { BackupTasks } from '@/features/backup';
import { CreditsProvider } from '@/features/credits';
import { TranscriptionProvider } from '@/features/recording';
import { useColors } from '@/theme';
import { RootNavigator } from './RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';

export function RootLayout(): ReactElement {
  const colors = useColors();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <StatusBar style="auto" />
        <RuntimeProvider>
          <AppLock>
            <SheetProvider>
              <CreditsProvider>
                <TranscriptionProvider>
                  <SheetLayer>
                    <RootNavigator />
                    <BackupTasks />
                  </SheetLayer>
                </TranscriptionProvider>
              </CreditsProvider>
            </SheetProvider>
            {/* Here a toast stays beneath the lock, and ends with Delete all data. */}
            <ToastLayer />
          </AppLock>
        </RuntimeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
