import { getAnswerItems, getAnswerPosition, isEmptyAnswer } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import type { Position } from '@nabura/domain/geometry';
import { SCALE_VALUES } from '@nabura/domain/questions';
import type { Question } from '@nabura/domain/questions';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { ThumbnailRow } from './ThumbnailRow';

/** About 1 m. */
const COORDINATE_DIGIT_COUNT = 5;

function formatCoordinates({ lat, lng }: Position): string {
  return [lat, lng].map(degrees => degrees.toFixed(COORDINATE_DIGIT_COUNT)).join(', ');
}

/** An answer as text and thumbnails. It holds no control and no map, so it fits in a list row. */
export function AnswerValue({
  question,
  answer,
}: {
  question: Question;
  answer: Answer | undefined;
}) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const isPhoto = question.kind === 'photo';
  const position = getAnswerPosition(answer);

  if (answer === undefined || isEmptyAnswer(answer)) {
    return <AppText color="textMuted">{t('review.skipped')}</AppText>;
  }

  function formatAnswer(value: Answer): string {
    if (typeof value === 'string') {
      return value.trim();
    }
    if (typeof value === 'number') {
      return t('common:countOfTotal', { value, total: SCALE_VALUES.length });
    }
    if (Array.isArray(value)) {
      return isPhoto ? t('common:photos.count', { count: value.length }) : value.join('\n');
    }
    return t('review.marked');
  }

  return (
    <>
      <AppText variant="bodyStrong">{formatAnswer(answer)}</AppText>
      {position && (
        <AppText variant="secondary" color="textMuted">
          {formatCoordinates(position)}
        </AppText>
      )}
      {isPhoto && <ThumbnailRow photoKeys={getAnswerItems(answer)} />}
    </>
  );
}
