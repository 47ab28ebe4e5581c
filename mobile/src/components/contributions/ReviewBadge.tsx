import type { ReviewStatus } from '@nabura/domain/reviews';
import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';
import { REVIEW_APPEARANCES } from './appearances';

export function ReviewBadge({ reviewStatus }: { reviewStatus: ReviewStatus }) {
  const { t } = useTranslation('contributions');
  return (
    <Badge label={t(`reviewStatuses.${reviewStatus}`)} {...REVIEW_APPEARANCES[reviewStatus]} />
  );
}
