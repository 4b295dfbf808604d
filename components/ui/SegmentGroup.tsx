import { Box, Pressable } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colourTokens, MIN_TARGET_SIZE, radii, space } from '@/theme';

import { playSelectionHaptic } from './haptics';
import { ThemedText } from './ThemedText';
import { useIsLargeText } from './useIsLargeText';

interface SegmentGroupProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentGroup<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentGroupProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();

  function selectValue(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <Box role="radiogroup" aria-label={accessibilityLabel} style={[styles.group, !isLargeText && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, !isLargeText && styles.rowSegment, isSelected && styles.selected]}
          >
            <ThemedText variant="strong" colour={isSelected ? 'text' : 'softText'} isCentred>
              {option.label}
            </ThemedText>
          </Pressable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.medium, backgroundColor: colourTokens.inset },
  row: { flexDirection: 'row' },
  segment: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.x2,
    borderRadius: radii.medium,
  },
  rowSegment: { flexGrow: 1, flexBasis: 'auto', minWidth: '30%' },
  selected: { backgroundColor: colourTokens.action },
});
