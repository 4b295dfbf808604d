import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppServices, useSession } from '@/hooks/appServices';
import { space } from '@/theme';

const STATEMENTS = [
  { key: 'measurement', icon: 'pulse-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
  { key: 'indicator', icon: 'radio-button-on-outline' },
] as const;

/** Precedes the system's permission prompt, whichever screen or preset turned Adaptive Masking on. */
export function MicrophoneExplanationSheet(): ReactElement {
  const { t } = useTranslation();
  const { adaptive } = useAppServices();
  const isOpen = useSession((session) => session.micPrompt === 'explanation');
  const isShortWindow = useIsShortWindow();

  return (
    <ModalSheet isOpen={isOpen} onClose={adaptive.dismissExplanation}>
      {!isShortWindow && <IconBadge name="mic" />}
      <ThemedText variant={isShortWindow ? 'title' : 'headline'} role="heading" style={styles.title}>
        {t('adaptive.explanation.title')}
      </ThemedText>
      <View style={styles.statements}>
        {STATEMENTS.map(({ key, icon }) => (
          <View key={key} accessible style={styles.statement}>
            <ThemedIcon name={icon} />
            <View style={styles.statementText}>
              <ThemedText variant="strong">{t(`adaptive.explanation.${key}.title`)}</ThemedText>
              <ThemedText variant="footnote" colour="softText">
                {t(`adaptive.explanation.${key}.detail`)}
              </ThemedText>
            </View>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <ThemedButton label={t('adaptive.explanation.confirm')} onPress={adaptive.confirmExplanation} />
        <ThemedButton
          variant="plain"
          label={t('adaptive.explanation.decline')}
          onPress={adaptive.dismissExplanation}
        />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: space.x1 },
  statements: { gap: space.x4 },
  statement: { flexDirection: 'row', gap: space.x3 },
  statementText: { flex: 1 },
  actions: { gap: space.x1, marginTop: space.x3 },
});
