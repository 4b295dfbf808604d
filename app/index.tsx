import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { BOTTOM_BAR_OVERLAP, bottomBarStyles } from '@/components/layout/bottomBarStyles';
import { NoticeBanner } from '@/components/layout/NoticeBanner';
import { ScreenBackground } from '@/components/layout/ScreenBackground';
import { useContentColumnStyle } from '@/components/layout/useContentColumnStyle';
import { AdaptiveRow } from '@/components/player/AdaptiveRow';
import { PlaybackMessage } from '@/components/player/PlaybackMessage';
import { PlayerDial } from '@/components/player/PlayerDial';
import { PlayerHeader } from '@/components/player/PlayerHeader';
import { SoundPill } from '@/components/player/SoundPill';
import { VolumePanel } from '@/components/player/VolumePanel';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { space } from '@/theme';

/** The dial takes the free height. The middle scrolls only if banners or large text leave too little. */
export default function PlayerRoute(): ReactElement {
  const columnStyle = useContentColumnStyle();
  const gap = useIsShortWindow() ? space.x2 : space.x3;

  return (
    <ScreenBackground>
      <View style={columnStyle}>
        <PlayerHeader />
        <NoticeBanner style={{ marginTop: gap }} />
      </View>
      <ScrollView
        indicatorStyle="white"
        alwaysBounceVertical={false}
        contentContainerStyle={[columnStyle, { flexGrow: 1, gap, paddingBottom: BOTTOM_BAR_OVERLAP + gap }]}
        style={bottomBarStyles.body}
      >
        <PlayerDial />
        <PlaybackMessage />
        <AdaptiveRow />
        <VolumePanel />
      </ScrollView>
      <View style={columnStyle}>
        <SoundPill />
      </View>
    </ScreenBackground>
  );
}
