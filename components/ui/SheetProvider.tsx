import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

type SheetIds = readonly string[];

const OpenSheetIdsContext = createContext<SheetIds>([]);
const SetOpenSheetIdsContext = createContext<Dispatch<SetStateAction<SheetIds>> | null>(null);

/** Hosts the sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const [openSheetIds, setOpenSheetIds] = useState<SheetIds>([]);
  return (
    <SetOpenSheetIdsContext value={setOpenSheetIds}>
      <OpenSheetIdsContext value={openSheetIds}>
        <BottomSheetModalProvider>
          <View aria-hidden={openSheetIds.length > 0} collapsable={false} style={styles.screens}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </OpenSheetIdsContext>
    </SetOpenSheetIdsContext>
  );
}

/** Registers `sheetId` as open while `isOpen` is true. A layout effect applies it before the next touch. */
export function useOpenSheetRegistration(sheetId: string, isOpen: boolean): void {
  const setOpenSheetIds = useContext(SetOpenSheetIdsContext);
  if (!setOpenSheetIds) throw new Error('ModalSheet must be rendered inside SheetProvider.');

  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    setOpenSheetIds((ids) => [...ids, sheetId]);
    return () => setOpenSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, [isOpen, setOpenSheetIds, sheetId]);
}

/** For a sheet's content, which gorhom's portal gives no new props once the sheet starts to close. */
export function useIsSheetOpen(sheetId: string): boolean {
  return useContext(OpenSheetIdsContext).includes(sheetId);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
