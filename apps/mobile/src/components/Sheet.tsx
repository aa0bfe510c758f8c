import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, ColorSchemeOverride, MOTION, RADII, SPACING, useActiveColorScheme } from '@/theme';
import { SHEET_HOST_NAME, useOpenSheetCount } from './SheetLayer';

const BACKDROP_OPACITY = 0.45;

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

export interface SheetProps {
  isOpen: boolean;
  /** Called for a swipe down, a press on the backdrop and Android's Back. */
  onClose: () => void;
  /** Ignores swipes and the backdrop, for work that a stray touch must not end. */
  isLocked?: boolean;
  isDark?: boolean;
  /** Mounted while the sheet is on screen, so its state starts afresh at each opening. */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  // The portal host renders all sheets as siblings, so their keys must differ.
  const sheetId = useId();
  // Each opening gets a new key, so that reopening during the exit does not reuse a closing sheet.
  const [presentation, setPresentation] = useState({ key: 0, isOpen, isMounted: isOpen });
  if (presentation.isOpen !== isOpen) {
    setPresentation({ key: presentation.key + Number(isOpen), isOpen, isMounted: true });
  }
  useOpenSheetCount(isOpen);

  useEffect(() => {
    if (isOpen || !presentation.isMounted) return;
    const timeout = setTimeout(
      () => setPresentation((current) => ({ ...current, isMounted: false })),
      MOTION.entranceMs,
    );
    return () => clearTimeout(timeout);
  }, [isOpen, presentation.isMounted]);

  if (!presentation.isMounted) return null;
  return (
    <Portal hostName={SHEET_HOST_NAME}>
      <SheetSurface key={`${sheetId}:${presentation.key}`} {...props} />
    </Portal>
  );
}

function SheetSurface(props: SheetProps): ReactElement {
  const { isOpen, onClose, isLocked = false, isDark = false, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const systemScheme = useActiveColorScheme();
  const scheme = isDark ? 'dark' : systemScheme;
  const colors = COLORS[scheme];
  const sheetRef = useRef<BottomSheet>(null);
  const [phase, setPhase] = useState<'opening' | 'open'>('opening');
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1) * BACKDROP_OPACITY,
  }));

  const handleBack = useEffectEvent(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      sheetRef.current?.forceClose({ duration: MOTION.entranceMs });
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      {!isLocked && (
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        // By default the whole sheet is one accessibility element, which hides its controls.
        accessible={false}
        animatedIndex={animatedIndex}
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={!isLocked}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        // Edge-to-edge Android ignores adjustResize.
        android_keyboardInputMode="adjustPan"
        backgroundComponent={null}
        handleComponent={null}
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
        onChange={(index) => index === 0 && setPhase('open')}
        onClose={() => isOpen && onClose()}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.textMuted }]} />
          <ColorSchemeOverride value={scheme}>
            <SheetPhaseContext value={phase}>{children}</SheetPhaseContext>
          </ColorSchemeOverride>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: 'black' },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderTopWidth: 1 },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, gap: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginBottom: SPACING.xs,
    borderRadius: RADII.round,
    opacity: 0.4,
  },
});
