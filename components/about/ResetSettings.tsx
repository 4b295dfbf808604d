import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { GroupedRow, RowGroup } from '@/components/ui/RowGroup';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAppServices } from '@/hooks/appServices';
import { useConfirmation } from '@/hooks/useConfirmation';
import { space } from '@/theme';

export function ResetSettings(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useAppServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [confirmation, showConfirmation] = useConfirmation();

  const closeSheet = (): void => setIsSheetOpen(false);

  function confirmReset(): void {
    stores.settings.getState().resetSettings();
    closeSheet();
    showConfirmation(t('about.reset.done'));
  }

  return (
    <>
      <RowGroup>
        <GroupedRow
          icon="refresh-outline"
          title={t('about.reset.action')}
          detail={confirmation ?? t('about.reset.presetsKept')}
          trailing={confirmation !== undefined && <ThemedIcon name="checkmark-circle" />}
          isDestructive
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <ModalSheet isOpen={isSheetOpen} onClose={closeSheet} title={t('about.reset.title')}>
        <ThemedText colour="softText">{t('about.reset.consequence')}</ThemedText>
        <View style={styles.reassurance}>
          <ThemedIcon name="bookmark" size={18} />
          <ThemedText variant="strong" style={styles.reassuranceText}>
            {t('about.reset.presetsKept')}
          </ThemedText>
        </View>
        <ThemedButton variant="danger" label={t('about.reset.confirm')} onPress={confirmReset} />
        <ThemedButton variant="plain" label={t('common.cancel')} onPress={closeSheet} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  reassurance: { flexDirection: 'row', alignItems: 'center', gap: space.x2, paddingBottom: space.x2 },
  reassuranceText: { flexShrink: 1 },
});
