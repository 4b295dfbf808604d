import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import notices from '@/assets/licences.json';
import { bodyContentStyle } from '@/components/layout/ScreenScaffold';
import { useContentColumnStyle } from '@/components/layout/useContentColumnStyle';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';

import { LicenceRow } from './LicenceRow';

export function LicenceList(): ReactElement {
  const { t } = useTranslation();
  const columnStyle = useContentColumnStyle();

  return (
    <FlatList
      data={notices.components}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, licence, copyright, textIndex } }) => (
        <LicenceRow
          name={name}
          licence={licence}
          notice={`${copyright}\n\n${notices.texts[textIndex]}`.trim()}
        />
      )}
      indicatorStyle="white"
      contentContainerStyle={[columnStyle, styles.content]}
      ListHeaderComponent={
        <ThemedText colour="softText" style={styles.introduction}>
          {t('about.licences.introduction')}
        </ThemedText>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: bodyContentStyle.paddingBottom },
  introduction: { paddingTop: space.x1, paddingBottom: space.x4 },
});
