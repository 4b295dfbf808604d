import { useTranslation } from 'react-i18next';

import { useAppServices } from '@/hooks/appServices';
import { useStoreWhileVisible } from '@/hooks/useStoreWhileVisible';

import { useAdaptationStatus } from './useAdaptationStatus';

/** Returns the sentence that a screen reader speaks in place of the bars. */
export function useSoundShapeSummary(): string {
  const { t } = useTranslation();
  const colour = useStoreWhileVisible(useAppServices().stores.settings, ({ settings }) => settings.colour);
  const status = useAdaptationStatus();
  const statusText =
    status.kind === 'lifting'
      ? t('soundShape.liftingBy', { region: t(`soundShape.regions.${status.region}`), liftDb: status.liftDb })
      : t(`soundShape.status.${status.kind}`);
  return t('soundShape.summary', { colour: t(`common.colours.${colour}`), status: statusText });
}
