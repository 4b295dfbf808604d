import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModePanel, ResponsePanel } from '@/components/adaptive/ChoicePanels';
import { MaskingPanel } from '@/components/adaptive/MaskingPanel';
import { MaxLiftPanel } from '@/components/adaptive/MaxLiftPanel';
import { ScreenScaffold } from '@/components/layout/ScreenScaffold';

export default function AdaptiveRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('adaptive.title')}>
      <MaskingPanel />
      <ModePanel />
      <ResponsePanel />
      <MaxLiftPanel />
    </ScreenScaffold>
  );
}
