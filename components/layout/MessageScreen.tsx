import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';

import { ScreenBackground } from './ScreenBackground';
import { useContentColumnStyle } from './useContentColumnStyle';

/** A whole screen that holds one message and its actions. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const columnStyle = useContentColumnStyle();
  return (
    <ScreenBackground>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[columnStyle, styles.content]}>
        <EmptyState {...props} />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
