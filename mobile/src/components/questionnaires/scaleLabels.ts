import { SCALE_VALUES } from '@nabura/domain/questions';
import type { Question } from '@nabura/domain/questions';

import { joinFacts } from '../../i18n/formatters';

/** Returns the number, with its label when it is at an end of the scale. */
export function formatScaleValue({ minLabel, maxLabel }: Question, value: number): string {
  return joinFacts(
    String(value),
    value === SCALE_VALUES[0] && minLabel,
    value === SCALE_VALUES.at(-1) && maxLabel,
  );
}
