import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { colourTokens, getMaxFontScale, radii, space, textStyles } from '@/theme';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface SheetTextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The visible label and the accessible name. */
  label: string;
  /** Shown opposite `label`, such as a character count. */
  accessory?: ReactNode;
  errorMessage?: string;
}

/** A single-line text field for a ModalSheet, which rises with the keyboard. */
export function SheetTextField({
  label,
  accessory,
  errorMessage,
  ...inputProps
}: SheetTextFieldProps): ReactElement {
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <ThemedText variant="label" colour="softText" aria-hidden>
          {label}
        </ThemedText>
        {accessory}
      </View>
      <BottomSheetTextInput
        accessibilityLabel={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={getMaxFontScale('heading')}
        placeholderTextColor={colourTokens.placeholderText}
        selectionColor={colourTokens.filledTrack}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput]}
        {...inputProps}
      />
      {errorMessage !== undefined && (
        <ThemedText variant="footnote" colour="danger" role="alert">
          {errorMessage}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.x2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // No lineHeight: iOS misplaces the text of a single-line input that has one.
  input: {
    minHeight: 56,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colourTokens.track,
    backgroundColor: colourTokens.inset,
    color: colourTokens.text,
    fontFamily: textStyles.paragraph.fontFamily,
    fontSize: textStyles.heading.fontSize,
  },
  invalidInput: { borderColor: colourTokens.danger },
});
