import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScaffold } from '@/components/layout/ScreenScaffold';
import { CustomTimerPicker } from '@/components/timer/CustomTimerPicker';
import { TimerChips } from '@/components/timer/TimerChips';
import { TimerSummary } from '@/components/timer/TimerSummary';

export default function TimerRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScaffold title={t('timer.title')}>
      <TimerSummary />
      <TimerChips />
      <CustomTimerPicker />
    </ScreenScaffold>
  );
}
