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
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COLORS,
  ColorSchemeOverride,
  MOTION,
  RADII,
  SPACING,
  useActiveColorScheme,
  useColors,
} from '@/theme';
import { SHEET_HOST_NAME, useOpenSheetCount } from './SheetLayer';

const BACKDROP_OPACITY = 0.45;
// The longest pause within a double tap. The exit animation is shorter.
const DOUBLE_TAP_MS = 300;

/** Null outside a sheet. */
export const SheetPhaseContext = createContext<'opening' | 'open' | null>(null);

export interface SheetProps {
  isOpen: boolean;
  /** Called for a swipe down, a press on the backdrop and Android's Back. */
  onClose: () => void;
  /** Ignores swipes and the backdrop, for work that a stray touch must not end. */
  isLocked?: boolean;
  isDark?: boolean;
  /** Only the handle then drags the sheet, so that a drag in the field scrolls its text. */
  hasScrollingField?: boolean;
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
      DOUBLE_TAP_MS,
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
  const { isOpen, onClose, isLocked = false, isDark = false, hasScrollingField, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const systemScheme = useActiveColorScheme();
  const scheme = isDark ? 'dark' : systemScheme;
  const colors = COLORS[scheme];
  const sheetRef = useRef<BottomSheet>(null);
  const contentRef = useRef<View>(null);
  const [phase, setPhase] = useState<'opening' | 'open'>('opening');
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1) * BACKDROP_OPACITY,
  }));

  const [hasJustOpened, setHasJustOpened] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setHasJustOpened(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);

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

  function handleOpened(): void {
    setPhase('open');
    // The control that opened the sheet is hidden now, and would keep the screen reader's focus.
    if (contentRef.current) AccessibilityInfo.sendAccessibilityEvent(contentRef.current, 'focus');
  }

  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      {!isLocked && (
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ColorSchemeOverride value={scheme}>
        <BottomSheet
          ref={sheetRef}
          // By default the whole sheet is one accessibility element, which hides its controls.
          accessible={false}
          animatedIndex={animatedIndex}
          topInset={insets.top + SPACING.sm}
          enablePanDownToClose={!isLocked}
          enableContentPanningGesture={!hasScrollingField}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          // Edge-to-edge Android ignores adjustResize.
          android_keyboardInputMode="adjustPan"
          backgroundComponent={null}
          handleComponent={DragIndicator}
          style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
          onChange={(index) => index === 0 && handleOpened()}
          onClose={() => isOpen && onClose()}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              ref={contentRef}
              collapsable={false}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <SheetPhaseContext value={phase}>{children}</SheetPhaseContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </ColorSchemeOverride>
      {/* A second tap would hit the backdrop, a button sliding past, or the screen beneath. */}
      {(hasJustOpened || !isOpen) && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

function DragIndicator(): ReactElement {
  return <View style={[styles.handle, { backgroundColor: useColors().textMuted }]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderTopWidth: 1 },
  content: { paddingHorizontal: SPACING.gutter, gap: SPACING.md },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADII.round,
    opacity: 0.4,
  },
});
