import type { HiddenItem } from '@nabura/domain/moderation';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useModerateCommentMutation } from '../../store/commentsApi';
import { useModerateContributionMutation } from '../../store/contributionsApi';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { SurfaceCard } from '../common/SurfaceCard';
import { useToast } from '../common/ToastProvider';
import { SubjectSummary } from './SubjectSummary';

export function HiddenItemCard({ item }: { item: HiddenItem }) {
  const { t } = useTranslation(['moderation', 'contributions']);
  const { showToast } = useToast();
  const [moderateContribution] = useModerateContributionMutation();
  const [moderateComment] = useModerateCommentMutation();

  const [restoreContent, isRestoring] = useAsyncAction(async () => {
    const moderateContent = item.targetType === 'comment' ? moderateComment : moderateContribution;
    await moderateContent({ id: item.targetId, status: 'published' }).unwrap();
    showToast(t('contributions:moderation.restored'));
  });

  return (
    <SurfaceCard>
      <SubjectSummary subject={item} timestamp={item.createdAt} />
      <Banner
        tone="neutral"
        icon="eye-off-outline"
        title={item.moderationReason || t('hidden.noReason')}
      />
      <PillButton
        variant="secondary"
        isCompact
        icon="eye-outline"
        label={t('contributions:moderation.restore')}
        isLoading={isRestoring}
        onPress={restoreContent}
      />
    </SurfaceCard>
  );
}
