import { Alert } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { IconButton } from './IconButton';
import { ThemedButton } from './ThemedButton';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface ThemedBannerProps {
  icon: IconName;
  title: string;
  detail?: string;
  action?: BannerAction;
  onDismiss?: () => void;
}

export function ThemedBanner({ icon, title, detail, action, onDismiss }: ThemedBannerProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <Alert style={styles.banner}>
      <View style={styles.icon}>
        <ThemedIcon name={icon} size={20} />
      </View>
      <View
        style={[styles.message, action && styles.messageWithAction, !onDismiss && styles.fullWidthMessage]}
      >
        <ThemedText variant="strong">{title}</ThemedText>
        {detail && (
          <ThemedText variant="footnote" colour="softText">
            {detail}
          </ThemedText>
        )}
        {action && (
          <ThemedButton variant="link" label={action.label} onPress={action.onPress} style={styles.action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="close"
          iconSize={20}
          colour="softText"
          accessibilityLabel={t('common.dismiss')}
          onPress={onDismiss}
        />
      )}
    </Alert>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'flex-start', paddingLeft: space.x4 },
  icon: { paddingTop: space.x3 + 2, paddingRight: space.x3 },
  message: { flex: 1, paddingVertical: space.x3 + 1 },
  messageWithAction: { paddingBottom: 0 },
  fullWidthMessage: { paddingRight: space.x4 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginTop: -space.x1 },
});
