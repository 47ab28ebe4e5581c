import type { Contribution } from '@nabura/domain/contributions';
import { useTranslation } from 'react-i18next';

import { useOutboxItem } from '../../hooks/useOutbox';
import { contributionKind } from '../../store/outbox/contributionKinds';
import { Banner } from '../common/Banner';
import { SurfaceCard } from '../common/SurfaceCard';
import { DeliveryError } from '../states/DeliveryError';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { OfflineBanner } from '../states/OfflineBanner';

/** Says that the device is offline, or that the contribution is unsent or hidden. */
export function ContributionNotices({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation('contributions');
  const outboxItem = useOutboxItem(contributionKind, contribution.id);

  return (
    <>
      <OfflineBanner isInline />
      {outboxItem && (
        <SurfaceCard>
          <DeliveryStatus item={outboxItem} />
          <DeliveryError item={outboxItem} />
        </SurfaceCard>
      )}
      {contribution.status === 'hidden' && (
        <Banner
          tone="danger"
          icon="eye-off-outline"
          title={t('moderation.hiddenNotice')}
          message={contribution.moderationReason}
        />
      )}
    </>
  );
}
