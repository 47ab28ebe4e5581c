import { useTranslation } from 'react-i18next';

import type { OutboxItem } from '../../offline/outboxItem';
import { AppText } from '../common/AppText';

/** Why a failed item was not sent. */
export function DeliveryError({ item }: { item: OutboxItem }) {
  const { t } = useTranslation('errors');

  if (item.status !== 'failed' || !item.lastError) {
    return null;
  }
  return (
    <AppText variant="secondary" color="textMuted">
      {t(item.lastError)}
    </AppText>
  );
}
