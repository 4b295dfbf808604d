import { GluestackUIStyledProvider } from '@gluestack-ui/themed';
import { DarkTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetProvider } from '@/components/ui/SheetProvider';
import { i18nInstance } from '@/i18n';
import { colourTokens } from '@/theme';
import { gluestackConfig } from '@/theme/gluestackConfig';

/** The navigator paints these colours behind a screen during a transition. */
const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colourTokens.canvas, card: colourTokens.canvas },
};

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <I18nextProvider i18n={i18nInstance}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <GluestackUIStyledProvider config={gluestackConfig} colorMode="dark">
            <SheetProvider>{children}</SheetProvider>
          </GluestackUIStyledProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colourTokens.canvas } });
