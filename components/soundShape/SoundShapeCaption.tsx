import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSettings } from '@/hooks/appServices';
import { space } from '@/theme';

import { useAdaptationStatus } from './useAdaptationStatus';
import { useIsListening } from './useIsListening';

/** Below this window width the longest sentence would wrap at headline size, and move the chart as it changes. */
const MIN_HEADLINE_WINDOW_WIDTH = 390;

/** One sentence on what the adaptation is doing. */
export function SoundShapeCaption(): ReactElement {
  const { t } = useTranslation();
  const colour = useSettings((settings) => settings.colour);
  const adaptiveMode = useSettings((settings) => settings.adaptiveMode);
  const isListening = useIsListening();
  const status = useAdaptationStatus();
  const variant = useWindowDimensions().width >= MIN_HEADLINE_WINDOW_WIDTH ? 'headline' : 'title';

  return (
    <View accessible testID="sound-shape-caption" style={styles.caption}>
      <ThemedText variant="label" colour="softText">
        {isListening
          ? t('soundShape.listening', { mode: t(`common.modes.${adaptiveMode}`) })
          : t('soundShape.noiseName', { colour: t(`common.colours.${colour}`) })}
      </ThemedText>
      {status.kind === 'lifting' ? (
        <ThemedText variant={variant}>
          {t('soundShape.status.lifting', { region: t(`soundShape.regions.${status.region}`) })}{' '}
          <ThemedText variant={variant} colour="lift">
            {t('soundShape.liftAmount', { liftDb: status.liftDb })}
          </ThemedText>
        </ThemedText>
      ) : (
        <ThemedText variant={variant}>{t(`soundShape.status.${status.kind}`)}</ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: space.x1 },
});
