import type { Contribution } from '@nabura/domain/contributions';
import {
  REVIEW_REPLY_MAX_LENGTH,
  REVIEW_STATUSES,
  reviewInputSchema,
} from '@nabura/domain/reviews';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePersonName } from '../../hooks/usePersonName';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { joinFacts } from '../../i18n/formatters';
import { useReviewContributionMutation } from '../../store/moderationApi';
import { ChipGroup } from '../common/ChipGroup';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { useToast } from '../common/ToastProvider';
import { CONTRIBUTION_APPEARANCES, REVIEW_APPEARANCES } from '../contributions/appearances';
import { ReviewTimeline } from '../contributions/ReviewTimeline';
import { Field } from '../forms/Field';
import { FormTextField } from '../forms/FormTextField';
import { FormContent } from '../layout/FormContent';
import { RestoredDraftBanner } from '../forms/RestoredDraftBanner';
import { useRestorableForm } from '../../hooks/useRestorableForm';

export function ReviewForm({ contribution }: { contribution: Contribution }) {
  const { id, type, title, author, likeCount, reviews } = contribution;
  const { t } = useTranslation(['moderation', 'contributions']);
  const { showToast } = useToast();
  const authorName = usePersonName(author);
  const [reviewContribution] = useReviewContributionMutation();
  const isOpen = contribution.reviewStatus === 'open';

  const { form, isRestored, closeForm } = useRestorableForm({
    collectionName: 'reviewDrafts',
    draftId: id,
    resolver: useSchemaResolver(reviewInputSchema),
    initialValues: { reviewStatus: isOpen ? 'under_review' : contribution.reviewStatus, reply: '' },
  });
  const { control, handleSubmit } = form;
  const statusField = useController({ control, name: 'reviewStatus' }).field;

  const statusOptions = REVIEW_STATUSES.filter(value => value !== 'open' || !isOpen).map(value => ({
    value,
    label: t(`contributions:reviewStatuses.${value}`),
    icon: REVIEW_APPEARANCES[value].icon,
  }));

  const [publishReview, isPublishing] = useAsyncAction(
    handleSubmit(async input => {
      await reviewContribution({ id, ...input }).unwrap();

      showToast(t('review.published'));
      await closeForm();
    }),
  );

  return (
    <FormContent
      footer={
        <PillButton label={t('review.publish')} isLoading={isPublishing} onPress={publishReview} />
      }
    >
      {isRestored && <RestoredDraftBanner />}
      <ListCard
        leading={<IconTile {...CONTRIBUTION_APPEARANCES[type]} />}
        title={title}
        subtitle={joinFacts(authorName, t('contributions:likeCount', { count: likeCount }))}
      />
      <Field label={t('review.status')}>
        <ChipGroup
          layout="wrap"
          label={t('review.status')}
          options={statusOptions}
          value={statusField.value}
          onChange={statusField.onChange}
        />
      </Field>
      <FormTextField
        control={control}
        name="reply"
        multiline
        label={t('review.reply')}
        placeholder={t(`review.placeholders.${statusField.value}`)}
        hint={t('review.audience')}
        characterLimit={REVIEW_REPLY_MAX_LENGTH}
      />
      {reviews.length > 0 && (
        <Section title={t('review.history')}>
          <ReviewTimeline reviews={reviews} />
        </Section>
      )}
    </FormContent>
  );
}
