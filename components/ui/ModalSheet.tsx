import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colourTokens, radii, space } from '@/theme';

import { SheetContent } from './SheetContent';
import { useOpenSheetRegistration } from './SheetProvider';

interface ModalSheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet by a swipe, the backdrop or a back action. Must clear `isOpen`. */
  onClose: () => void;
  title?: string;
  /** Mounted anew at each opening, outside the screen's navigation context. */
  children: ReactNode;
}

/**
 * A bottom sheet that is as tall as its content. Each opening mounts a new modal, because a modal of
 * @gorhom/bottom-sheet 5.2.14 that is dismissed while not presented never presents again.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement | null {
  const [opening, setOpening] = useState({ isOpen: false, count: 0 });
  if (props.isOpen !== opening.isOpen) {
    setOpening({ isOpen: props.isOpen, count: opening.count + (props.isOpen ? 1 : 0) });
  }

  return opening.count > 0 ? <SheetPresentation key={opening.count} {...props} /> : null;
}

function SheetPresentation({ isOpen, onClose, title, children }: ModalSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const sheetId = useId();
  useOpenSheetRegistration(sheetId, isOpen);

  // A layout effect dismisses before the portal updates, so the content does not change while it slides out.
  useLayoutEffect(() => {
    if (!isOpen) return undefined;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    modal?.present();
    return () => {
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, onClose]);

  function handleDismiss(): void {
    if (isPresentedRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + space.x2}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" indicatorStyle="white">
        <SheetContent sheetId={sheetId} title={title} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.62}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colourTokens.scrim },
  background: {
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
    backgroundColor: colourTokens.sheet,
    pointerEvents: 'none',
  },
  handleArea: { alignItems: 'center', paddingVertical: space.x3 },
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colourTokens.track,
  },
});
