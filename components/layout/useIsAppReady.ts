import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { useAppServices } from '@/hooks/appServices';
import { fontSources } from '@/theme';

/** Returns whether the stored settings and the fonts have loaded. If a font fails, the system font serves. */
export function useIsAppReady(): boolean {
  const { ready, reportError } = useAppServices();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);

  useEffect(() => {
    void ready.catch(reportError).then(() => setAreSettingsLoaded(true));
  }, [ready, reportError]);

  useEffect(() => {
    if (fontError) reportError(fontError);
  }, [fontError, reportError]);

  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
