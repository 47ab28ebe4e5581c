import { HOUR_MS } from '@nabura/domain/time';
import { useTranslation } from 'react-i18next';

import { formatStopwatch } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { FigureRow } from '../common/FigureRow';

interface TripFiguresProps {
  distanceM: number;
  durationMs: number;
  isLarge?: boolean;
}

/** Time, distance and average speed. */
export function TripFigures({ distanceM, durationMs, isLarge }: TripFiguresProps) {
  const { t } = useTranslation('traces');
  const { formatNumber } = useFormatters();
  const distanceKm = distanceM / 1000;
  const speedKmh = durationMs > 0 ? distanceKm / (durationMs / HOUR_MS) : 0;

  return (
    <FigureRow
      isLarge={isLarge}
      figures={[
        { value: formatStopwatch(durationMs), label: t('figures.time') },
        { value: formatNumber(distanceKm, 2), label: t('figures.kilometers') },
        { value: formatNumber(speedKmh, 1), label: t('figures.speed') },
      ]}
    />
  );
}
