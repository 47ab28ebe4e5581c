import { isPeriodOrdered } from '@nabura/domain/periods';
import type { Period } from '@nabura/domain/periods';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../forms/DateTimeField';

/** The start and end in a `FormProvider`. Moving the start moves the end by as much. */
export function PeriodFields() {
  const { t } = useTranslation('events');
  const start = useController<Period, 'startsAt'>({ name: 'startsAt' });
  const end = useController<Period, 'endsAt'>({ name: 'endsAt' });
  const period = { startsAt: start.field.value, endsAt: end.field.value };

  function changeStart(startsAt: string) {
    start.field.onChange(startsAt);
    if (isPeriodOrdered(period)) {
      const durationMs = Date.parse(period.endsAt) - Date.parse(period.startsAt);
      end.field.onChange(new Date(Date.parse(startsAt) + durationMs).toISOString());
    }
  }

  return (
    <>
      <DateTimeField
        label={t('period.start')}
        value={period.startsAt}
        onChange={changeStart}
        error={start.fieldState.error?.message}
      />
      <DateTimeField
        label={t('period.end')}
        value={period.endsAt}
        onChange={end.field.onChange}
        error={isPeriodOrdered(period) ? undefined : t('period.orderError')}
      />
    </>
  );
}
