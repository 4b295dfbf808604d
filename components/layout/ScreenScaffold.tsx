import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { NoticeBanner } from './NoticeBanner';
import { NowPlayingPill } from './NowPlayingPill';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader } from './ScreenHeader';
import { useContentColumnStyle } from './useContentColumnStyle';

interface ScreenScaffoldProps {
  title: string;
  /** An IconButton opposite the back button. */
  headerAction?: ReactNode;
  /** `scroll` wraps `children` in a scroll view. `list` lets them fill the body, for a list that scrolls itself. */
  body?: 'scroll' | 'list';
  /** Floats over the end of the body, just above the now-playing pill. */
  snackbar?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen below the Player: header, notice, body and now-playing pill. */
export function ScreenScaffold({
  title,
  headerAction,
  body = 'scroll',
  snackbar,
  children,
}: ScreenScaffoldProps): ReactElement {
  const columnStyle = useContentColumnStyle();

  return (
    <ScreenBackground>
      <View style={columnStyle}>
        <ScreenHeader title={title} action={headerAction} />
        <NoticeBanner style={styles.notice} />
      </View>
      <View style={styles.body}>
        {body === 'scroll' ? (
          <ScrollView
            indicatorStyle="white"
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[columnStyle, bodyContentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        <View style={[columnStyle, styles.snackbar]}>{snackbar}</View>
      </View>
      <View style={[columnStyle, styles.footer]}>
        <NowPlayingPill />
      </View>
    </ScreenBackground>
  );
}

/** The spacing of a body's content. A `list` body passes it, with the column style, to its list. */
export const bodyContentStyle = { flexGrow: 1, gap: space.x3, paddingVertical: space.x1 };

const styles = StyleSheet.create({
  notice: { paddingTop: space.x1, paddingBottom: space.x2 },
  body: { flex: 1 },
  snackbar: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  footer: { paddingTop: space.x2 },
});
