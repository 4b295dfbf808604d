import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenceList } from '@/components/about/LicenceList';
import { ScreenScaffold } from '@/components/layout/ScreenScaffold';

export default function LicencesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('about.licences.title')} body="list">
      <LicenceList />
    </ScreenScaffold>
  );
}
