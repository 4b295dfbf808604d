// Replaces @gorhom/bottom-sheet, which needs the real Reanimated. The browser tests cover the real sheet.
import { createContext, useContext, useEffect, useId, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

const SetSheetsContext = createContext<any>(null);

/** Like the real provider, renders the presented sheets after its children. */
export function BottomSheetModalProvider({ children }) {
  const [sheets, setSheets] = useState<Record<string, any>>({});
  return (
    <SetSheetsContext value={setSheets}>
      {children}
      {Object.entries(sheets).map(([id, sheet]) => sheet && <View key={id}>{sheet}</View>)}
    </SetSheetsContext>
  );
}

/** Opens and closes at once. Its "Close" button stands for the backdrop and for a swipe down. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const id = useId();
  const setSheets = useContext(SetSheetsContext);
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  useEffect(() => {
    if (!isPresented) return undefined;
    const sheet = (
      <>
        <Pressable role="button" accessibilityLabel="Close" onPress={dismiss} />
        {children}
      </>
    );
    setSheets((sheets) => ({ ...sheets, [id]: sheet }));
    return () => setSheets((sheets) => ({ ...sheets, [id]: null }));
  });

  return null;
}
