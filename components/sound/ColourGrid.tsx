import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';
import { NOISE_COLOURS } from '@/types/settings';

import { ColourTile } from './ColourTile';

export function ColourGrid(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('sound.colourGroup')} style={styles.grid}>
      {NOISE_COLOURS.map((colour) => (
        <ColourTile key={colour} colour={colour} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x3 } });
