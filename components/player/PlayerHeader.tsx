import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { GroupedRow, RowGroup } from '@/components/ui/RowGroup';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';

const MENU_ITEMS = [
  { key: 'presets', icon: 'bookmark-outline', href: '/presets' },
  { key: 'soundShape', icon: 'stats-chart-outline', href: '/sound-shape' },
  { key: 'about', icon: 'shield-checkmark-outline', href: '/about' },
] as const;

export function PlayerHeader(): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenuItem(href: Href): void {
    setIsMenuOpen(false);
    router.navigate(href);
  }

  return (
    <View style={styles.header}>
      <ThemedText variant="title" role="heading" style={styles.title}>
        {t('common.appName')}
      </ThemedText>
      <IconButton
        icon="moon-outline"
        accessibilityLabel={t('player.openNightScreen')}
        onPress={() => router.navigate('/night')}
      />
      <IconButton
        icon="ellipsis-horizontal"
        accessibilityLabel={t('player.menu.title')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ModalSheet isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)}>
        <RowGroup>
          {MENU_ITEMS.map(({ key, icon, href }) => (
            <GroupedRow
              key={key}
              icon={icon}
              title={t(`player.menu.${key}`)}
              detail={t(`player.menu.${key}Detail`)}
              trailing={<ThemedIcon name="chevron-forward" size={18} colour="softText" />}
              onPress={() => openMenuItem(href)}
            />
          ))}
        </RowGroup>
      </ModalSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.x2, paddingTop: space.x2 },
  title: { flex: 1 },
});
