import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { type BannerAction, ThemedBanner } from '@/components/ui/ThemedBanner';
import type { IconName } from '@/components/ui/ThemedIcon';
import { useAppServices } from '@/hooks/appServices';
import { radii } from '@/theme';
import type { Notice } from '@/types/session';

import { useScreenAnnouncement } from './useScreenAnnouncement';

const NOTICE_ICONS: Record<Notice, IconName> = {
  outputFailed: 'volume-mute-outline',
  micDenied: 'mic-off-outline',
  micUnavailable: 'mic-off-outline',
  storageReadFailed: 'alert-circle-outline',
  storageWriteFailed: 'alert-circle-outline',
};

/** With large text, a banner scrolls within this fraction of the window and leaves the rest to the screen. */
const MAX_HEIGHT_FRACTION = 0.4;

/** Shows the newest notice. Dismissing it reveals the one before, so banners never fill a small screen. */
export function NoticeBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { stores, playback, adaptive } = useAppServices();
  const notice = useStore(stores.notices, (state) => state.notices.at(-1));
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  useScreenAnnouncement(notice && t(`notices.${notice}.title`));
  if (!notice) return null;

  const actions: Partial<Record<Notice, BannerAction>> = {
    outputFailed: { label: t('notices.tryAgain'), onPress: () => playback.play() },
    micDenied: { label: t('notices.openSettings'), onPress: () => adaptive.openSystemSettings() },
  };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      indicatorStyle="white"
      style={[{ flexGrow: 0, maxHeight, borderRadius: radii.medium }, style]}
    >
      <ThemedBanner
        icon={NOTICE_ICONS[notice]}
        title={t(`notices.${notice}.title`)}
        detail={t(`notices.${notice}.detail`)}
        action={actions[notice]}
        onDismiss={() => stores.notices.getState().dismissNotice(notice)}
      />
    </ScrollView>
  );
}
