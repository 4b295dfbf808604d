import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { NightClock } from '@/components/night/NightClock';
import { NightControls } from '@/components/night/NightControls';
import { NightScaffold } from '@/components/night/NightScaffold';
import { NightStatus } from '@/components/night/NightStatus';

const SCREEN_OPTIONS = { animation: 'fade', autoHideHomeIndicator: true } as const;

export default function NightRoute(): ReactElement {
  return (
    <NightScaffold controls={<NightControls />}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <NightClock />
      <NightStatus />
    </NightScaffold>
  );
}
