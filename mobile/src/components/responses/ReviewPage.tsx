import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccuracyLabel } from '../../hooks/questionnaires/useAccuracyLabel';
import type { ResponseDraft } from '../../store/responseDrafts';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SurfaceCard } from '../common/SurfaceCard';
import { AnswerValue } from './AnswerValue';
import { PageHeading } from './PageHeading';
import type { ResponsePage } from './responsePages';
import { ThumbnailRow } from './ThumbnailRow';

interface ReviewCardProps extends PropsWithChildren {
  label: string;
  error: string | undefined;
  onPress: () => void;
}

function ReviewCard({ label, error, onPress, children }: ReviewCardProps) {
  return (
    <SurfaceCard onPress={onPress} style={styles.card}>
      <View style={styles.content}>
        <AppText variant="secondary" color="textMuted">
          {label}
        </AppText>
        {error ? (
          <AppText variant="bodyStrong" color="danger">
            {error}
          </AppText>
        ) : (
          children
        )}
      </View>
      <Icon
        name={error ? 'alert-circle-outline' : 'create-outline'}
        size={20}
        color={error ? 'danger' : 'link'}
      />
    </SurfaceCard>
  );
}

interface ReviewPageProps {
  pages: ResponsePage[];
  draft: ResponseDraft;
  getPageError: (page: ResponsePage) => string | undefined;
  onOpenPage: (pageIndex: number) => void;
}

export function ReviewPage({ pages, draft, getPageError, onOpenPage }: ReviewPageProps) {
  const { t } = useTranslation('questionnaires');
  const accuracyLabel = useAccuracyLabel(draft);

  function renderCard(page: ResponsePage, pageIndex: number) {
    const cardProps = { error: getPageError(page), onPress: () => onOpenPage(pageIndex) };

    switch (page.type) {
      case 'site':
        return (
          <ReviewCard key={pageIndex} label={t('form.pages.site')} {...cardProps}>
            <AppText variant="bodyStrong">{accuracyLabel}</AppText>
            <ThumbnailRow photoKeys={draft.photoKeys} />
          </ReviewCard>
        );
      case 'question':
        return (
          <ReviewCard key={pageIndex} label={page.question.prompt} {...cardProps}>
            <AnswerValue question={page.question} answer={draft.answers[page.question.id]} />
          </ReviewCard>
        );
      case 'review':
        return null;
    }
  }

  return (
    <>
      <PageHeading title={t('review.title')} hint={t('review.hint')} />
      <View style={styles.cards}>{pages.map(renderCard)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.xs },
});
