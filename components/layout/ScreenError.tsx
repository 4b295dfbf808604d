import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedButton } from '@/components/ui/ThemedButton';
import { useAppServices, useSession } from '@/hooks/appServices';
import { i18nInstance } from '@/i18n';
import { isSessionActive } from '@/utils/sessionState';

import { MessageScreen } from './MessageScreen';

/** Replaces the screens after a render error. Playback runs outside React, so it continues and can be stopped. */
export function ScreenError({ error, retry }: ErrorBoundaryProps): ReactElement {
  // This renders outside AppProviders, and possibly before anything else has used the instance.
  const { t } = useTranslation('translation', { i18n: i18nInstance });
  const { playback, reportError } = useAppServices();
  const isActive = useSession((session) => isSessionActive(session.state));

  useEffect(() => {
    reportError(error);
  }, [error, reportError]);

  return (
    <MessageScreen
      icon="cloudy-night-outline"
      title={t('notices.screenError.title')}
      detail={t('notices.screenError.detail')}
    >
      <ThemedButton label={t('notices.tryAgain')} onPress={retry} />
      {isActive && (
        <ThemedButton variant="outline" label={t('notices.screenError.stop')} onPress={playback.stop} />
      )}
    </MessageScreen>
  );
}
