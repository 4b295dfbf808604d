import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { useAppServices, useSession } from '@/hooks/appServices';
import { colourTokens, radii } from '@/theme';
import { isSessionActive } from '@/utils/sessionState';

/** A second press within this time is the rest of a double tap, and must not undo the first. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** Play or Stop. During the stop fade it is Play again, which reverses the fade. */
export function PlayButton({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const { playback, clock } = useAppServices();
  const state = useSession((session) => session.state);
  const isStopButton = isSessionActive(state);
  const lastToggleTimeRef = useRef(-Infinity);

  function togglePlayback(): void {
    const now = clock.getTime();
    // The difference is negative after the system clock has been set back.
    if (Math.abs(now - lastToggleTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastToggleTimeRef.current = now;
    if (isStopButton) playback.stop();
    else playback.play();
  }

  return (
    <ThemedPressable
      accessibilityLabel={t(isStopButton ? 'common.stop' : 'common.play')}
      aria-busy={state === 'starting'}
      onPress={togglePlayback}
      style={[styles.button, { width: size, height: size }]}
    >
      {state === 'starting' ? (
        <ActivityIndicator color={colourTokens.text} aria-hidden />
      ) : (
        // A triangle looks centred when it is slightly to the right of the centre.
        <View style={!isStopButton && { paddingLeft: size * 0.06 }}>
          <ThemedIcon name={isStopButton ? 'stop' : 'play'} size={2 * Math.round(size * 0.2)} colour="text" />
        </View>
      )}
    </ThemedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colourTokens.action,
    boxShadow: `0 0 20px ${colourTokens.actionGlow}`,
  },
});
