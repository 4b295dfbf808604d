import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AdaptiveSwitch } from '@/components/adaptive/AdaptiveSwitch';
import { useMaskingStatus } from '@/components/adaptive/useMaskingStatus';
import { panelStyles } from '@/components/ui/GlassPanel';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useSettings } from '@/hooks/appServices';
import { radii, space } from '@/theme';

export function AdaptiveRow(): ReactElement {
  const { t } = useTranslation();
  const isOn = useSettings((settings) => settings.adaptiveOn);
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const mode = t(`common.modes.${useSettings((settings) => settings.adaptiveMode)}`);

  return (
    <View style={[panelStyles.surface, styles.row]}>
      <ThemedPressable
        accessibilityLabel={t('player.adaptive.settings', { mode })}
        accessibilityHint={t('player.openAdaptiveHint')}
        onPress={() => router.navigate('/adaptive')}
        style={[styles.link, { paddingVertical: isShortWindow ? space.x2 : space.x3 }]}
      >
        {!isLargeText && <ThemedIcon name="pulse-outline" colour={isOn ? 'lift' : 'link'} />}
        <View style={styles.text}>
          <ThemedText variant="heading">{t('adaptive.masking')}</ThemedText>
          <AdaptiveCaption mode={mode} />
        </View>
      </ThemedPressable>
      <AdaptiveSwitch />
    </View>
  );
}

function AdaptiveCaption({ mode }: { mode: string }): ReactElement {
  const { t } = useTranslation();
  const { kind, liftDb } = useMaskingStatus();

  return (
    <ThemedText variant="footnote" colour="softText">
      {kind === 'off' || kind === 'waiting' ? (
        t(`player.adaptive.${kind}`, { mode })
      ) : (
        <>
          {t('player.adaptive.modePrefix', { mode })}
          <ThemedText variant="footnote" colour={kind === 'lifting' ? 'lift' : 'softText'}>
            {t(`player.adaptive.status.${kind}`, { liftDb })}
          </ThemedText>
        </>
      )}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.x4, borderRadius: radii.large },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x3,
    paddingLeft: space.x5,
    paddingRight: space.x1,
  },
  text: { flex: 1 },
});
