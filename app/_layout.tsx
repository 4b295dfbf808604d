import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MicrophoneExplanationSheet } from '@/components/adaptive/MicrophoneExplanationSheet';
import { AppProviders } from '@/components/layout/AppProviders';
import { useIsAppReady } from '@/components/layout/useIsAppReady';

export { ScreenError as ErrorBoundary } from '@/components/layout/ScreenError';

/** A link to any screen opens it on top of the Player, so that Back has a destination. */
export const unstable_settings = { anchor: 'index' };

void SplashScreen.preventAutoHideAsync();

export default function AppLayout(): ReactElement {
  const isReady = useIsAppReady();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders>
      {isReady && (
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'fade' : 'default',
            // iOS 26 would otherwise go back on a swipe from anywhere, including a slider.
            fullScreenGestureEnabled: false,
          }}
        />
      )}
      <MicrophoneExplanationSheet />
    </AppProviders>
  );
}
