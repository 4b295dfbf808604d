import { Alert } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, space } from '@/theme';

import { IconButton } from './IconButton';
import { ThemedButton } from './ThemedButton';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useIsLargeText } from './useIsLargeText';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface ThemedBannerProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: BannerAction;
  onDismiss: () => void;
}

export function ThemedBanner({ icon, title, detail, action, onDismiss }: ThemedBannerProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Alert style={styles.banner}>
      {!isLargeText && <ThemedIcon name={icon} size={20} />}
      <View style={styles.message}>
        <ThemedText variant="strong" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText variant="footnote" colour="softText">
          {detail}
        </ThemedText>
        {action && (
          <ThemedButton variant="link" label={action.label} onPress={action.onPress} style={styles.action} />
        )}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        iconSize={20}
        colour="softText"
        accessibilityLabel={t('common.dismiss')}
        onPress={onDismiss}
        style={styles.dismiss}
      />
    </Alert>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.x3, paddingHorizontal: space.x4, paddingVertical: space.x3 + 1 },
  message: { flex: 1 },
  title: { marginRight: MIN_TARGET_SIZE - space.x4 },
  // The 48 dp target overlaps the text above it and the banner's padding.
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginTop: -space.x2, marginBottom: -space.x3 },
  dismiss: { position: 'absolute', top: 0, right: 0 },
});
