import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/layout/MessageScreen';
import { ThemedButton } from '@/components/ui/ThemedButton';

export default function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon="compass-outline"
      title={t('notices.unknownRoute.title')}
      detail={t('notices.unknownRoute.detail')}
    >
      <ThemedButton label={t('notices.unknownRoute.action')} onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
