import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedRow, RowGroup } from '@/components/ui/RowGroup';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';

export function AppDetails(): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <GroupedRow
        icon="information-circle-outline"
        title={t('about.version')}
        trailing={<ThemedText colour="softText">{Constants.expoConfig?.version}</ThemedText>}
      />
      <GroupedRow
        icon="document-text-outline"
        title={t('about.licences.link')}
        trailing={<ThemedIcon name="chevron-forward" size={18} colour="softText" />}
        onPress={() => router.navigate('/licences')}
      />
    </RowGroup>
  );
}
