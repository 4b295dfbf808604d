import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { GroupedRow, RowGroup } from '@/components/ui/RowGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';

const STATEMENTS = [
  { key: 'processing', icon: 'phone-portrait-outline' },
  { key: 'microphone', icon: 'mic-outline' },
  { key: 'data', icon: 'eye-off-outline' },
  { key: 'account', icon: 'lock-open-outline' },
] as const;

export function PrivacyStatements(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.introduction}>
        <Image source={require('@/assets/splash-icon.png')} aria-hidden style={styles.logo} />
        <ThemedText variant="title" role="heading" isCentred>
          {t('about.headline')}
        </ThemedText>
        <ThemedText colour="softText" isCentred style={styles.summary}>
          {t('about.introduction')}
        </ThemedText>
      </View>
      <RowGroup>
        {STATEMENTS.map(({ key, icon }) => (
          <GroupedRow
            key={key}
            icon={icon}
            title={t(`about.statements.${key}.title`)}
            detail={t(`about.statements.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: space.x1, paddingBottom: space.x2 },
  summary: { maxWidth: 300 },
  logo: { width: 104, height: 104 },
});
