import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDetails } from '@/components/about/AppDetails';
import { PrivacyStatements } from '@/components/about/PrivacyStatements';
import { ResetSettings } from '@/components/about/ResetSettings';
import { ScreenScaffold } from '@/components/layout/ScreenScaffold';

export default function AboutRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('about.title')}>
      <PrivacyStatements />
      <AppDetails />
      <ResetSettings />
    </ScreenScaffold>
  );
}
