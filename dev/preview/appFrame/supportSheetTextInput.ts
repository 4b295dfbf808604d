import { TextInput } from 'react-native';

function resetClippedScroll({ target }: Event): void {
  if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

/** Makes BottomSheetTextInput of @gorhom/bottom-sheet 5.2 work under react-native-web 0.21. */
export function supportSheetTextInput(): void {
  // It calls this on blur, and react-native-web has it only under its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

  Object.assign(HTMLInputElement.prototype, {
    // Its web version of `findNodeHandle` warns about any element that has no such method.
    getNativeScrollRef(): unknown {
      return this;
    },
  });

  // Focusing a field that is still sliding in scrolls the sheet's clipping container, which a phone never does.
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
}
