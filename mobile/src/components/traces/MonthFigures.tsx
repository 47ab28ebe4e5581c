import { useTranslation } from 'react-i18next';

import { formatHours } from '../../hooks/traces/useTripFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import type { TripMonth } from '../../store/traces/tripHistory';
import { FigureRow } from '../common/FigureRow';
import { SurfaceCard } from '../common/SurfaceCard';

const UNKNOWN_VALUE = '–';

export function MonthFigures({ month, isComplete }: { month: TripMonth; isComplete: boolean }) {
  const { t } = useTranslation('traces');
  const { formatNumber } = useFormatters();
  const tripCount = month.trips.length;

  const figures = [
    { value: formatNumber(month.distanceM / 1000, 1), label: t('figures.monthKilometers') },
    { value: formatNumber(tripCount), label: t('figures.trips', { count: tripCount }) },
    { value: formatHours(month.durationMs), label: t('figures.hours') },
  ];

  return (
    <SurfaceCard>
      <FigureRow
        figures={
          isComplete ? figures : figures.map(({ label }) => ({ value: UNKNOWN_VALUE, label }))
        }
      />
    </SurfaceCard>
  );
}
