import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/formatters';
import type { OutboxItem } from '../../offline/outboxItem';
import { IconRow } from '../common/IconRow';
import type { PinAppearance } from '../map/MapPin';

/** Leads to Unsent, and counts the pending and the failed items. */
export function OutboxRow({ items }: { items: OutboxItem[] }) {
  const { t } = useTranslation(['profile', 'outbox']);
  const navigation = useNavigation();
  const failedCount = items.filter(item => item.status === 'failed').length;
  const pendingCount = items.length - failedCount;

  const summary = joinFacts(
    failedCount > 0 && t('unsent.failed', { count: failedCount }),
    pendingCount > 0 && t('unsent.pending', { count: pendingCount }),
  );

  function selectAppearance(): PinAppearance {
    if (failedCount > 0) {
      return { icon: 'alert-circle-outline', tone: 'danger' };
    }
    return pendingCount > 0
      ? { icon: 'cloud-upload-outline', tone: 'warning' }
      : { icon: 'cloud-done-outline', tone: 'brand' };
  }

  return (
    <IconRow
      {...selectAppearance()}
      title={t('outbox:title')}
      titleColor={failedCount > 0 ? 'danger' : 'text'}
      subtitle={summary || t('unsent.none')}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
