import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const SHEET_HOST_NAME = 'sheets';

const OpenSheetCountContext = createContext(0);
const SetOpenSheetCountContext = createContext<
  ((update: (count: number) => number) => void) | null
>(null);

/** Wraps everything that renders a `Sheet`, and the `SheetLayer` that shows it. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <OpenSheetCountContext value={openSheetCount}>
        <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
      </OpenSheetCountContext>
    </SetOpenSheetCountContext>
  );
}

/** Draws sheets over `children`. A sheet's content sees the contexts above this component. */
export function SheetLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <View collapsable={false} style={styles.content} aria-hidden={useHasOpenSheet()}>
        {children}
      </View>
      <PortalHost name={SHEET_HOST_NAME} />
    </>
  );
}

export function useHasOpenSheet(): boolean {
  return use(OpenSheetCountContext) > 0;
}

/** Hides the screens from the screen reader while `isOpen`. */
export function useOpenSheetCount(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
