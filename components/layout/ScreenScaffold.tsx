import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { BOTTOM_BAR_OVERLAP, bottomBarStyles } from './bottomBarStyles';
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
      <View style={bottomBarStyles.body}>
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
      <View style={columnStyle}>
        <NowPlayingPill />
      </View>
    </ScreenBackground>
  );
}

/** The spacing of a body's content. A `list` body passes it, with the column style, to its list. */
export const bodyContentStyle = {
  flexGrow: 1,
  gap: space.x3,
  paddingTop: space.x1,
  paddingBottom: BOTTOM_BAR_OVERLAP + space.x3,
};

const styles = StyleSheet.create({
  notice: { marginTop: space.x1, marginBottom: space.x2 },
  snackbar: { position: 'absolute', bottom: BOTTOM_BAR_OVERLAP + space.x2, pointerEvents: 'box-none' },
});
