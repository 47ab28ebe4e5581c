import type { ResponseContent } from '@nabura/domain/responses';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

/** Says how a response got its position, or returns undefined while it has none. */
export function useAccuracyLabel({
  lat,
  accuracyM,
}: Pick<ResponseContent, 'lat' | 'accuracyM'>): string | undefined {
  const { t } = useTranslation('questionnaires');
  const { formatNumber } = useFormatters();

  if (lat === null) {
    return undefined;
  }
  return accuracyM === null
    ? t('site.manualPin')
    : t('site.accuracy', { value: formatNumber(Math.ceil(accuracyM)) });
}
