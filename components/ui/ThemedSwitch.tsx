import { Switch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourTokens } from '@/theme';

import { ThemedPressable } from './ThemedPressable';

interface ThemedSwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isBusy?: boolean;
}

const TRACK_COLOURS = { false: colourTokens.track, true: colourTokens.action };

/**
 * The platform's switch inside a 48 dp target. The target takes the touch, so the thumb moves only when `isOn`
 * changes and does not flip back while a permission is pending.
 */
export function ThemedSwitch({
  accessibilityLabel,
  isOn,
  onChange,
  isBusy = false,
}: ThemedSwitchProps): ReactElement {
  return (
    <ThemedPressable
      role="switch"
      accessibilityLabel={accessibilityLabel}
      aria-checked={isOn}
      aria-busy={isBusy}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View aria-hidden style={styles.graphic}>
        <Switch
          value={isOn}
          trackColor={TRACK_COLOURS}
          thumbColor={colourTokens.thumb}
          ios_backgroundColor={colourTokens.track}
        />
      </View>
    </ThemedPressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
  graphic: { pointerEvents: 'none' },
});
