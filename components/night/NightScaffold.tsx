import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useContentColumnStyle } from '@/components/layout/useContentColumnStyle';
import { IconButton } from '@/components/ui/IconButton';
import { colourTokens, space } from '@/theme';

interface NightScaffoldProps {
  controls: ReactNode;
  children: ReactNode;
}

/** A black screen without the status bar, whose white icons would be the brightest thing in the room. */
export function NightScaffold({ controls, children }: NightScaffoldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.canvas}>
      <StatusBar hidden style="light" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[useContentColumnStyle(), styles.content]}
      >
        <IconButton
          icon="close"
          variant="plain"
          colour="nightText"
          accessibilityLabel={t('night.leave')}
          onPress={() => router.dismissTo('/')}
          style={styles.leaveButton}
        />
        <View style={styles.centre}>{children}</View>
        {controls}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: colourTokens.nightCanvas },
  content: { flexGrow: 1, paddingVertical: space.x2 },
  leaveButton: { alignSelf: 'flex-start', borderWidth: 1, borderColor: colourTokens.nightBorder },
  centre: { flexGrow: 1, justifyContent: 'center' },
});
