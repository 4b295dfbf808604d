import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<((update: (count: number) => number) => void) | null>(null);

/** Hosts the sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}

/** Counts the calling sheet as open while `isOpen` is true. */
export function useOpenSheetRegistration(isOpen: boolean): void {
  const updateCount = useContext(OpenSheetCountContext);
  if (!updateCount) throw new Error('ModalSheet must be rendered inside SheetProvider.');

  useEffect(() => {
    if (!isOpen) return undefined;
    updateCount((count) => count + 1);
    return () => updateCount((count) => count - 1);
  }, [isOpen, updateCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
