import type { Comment } from '@nabura/domain/comments';
import { useTranslation } from 'react-i18next';

import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { NextPageStatus } from '../states/NextPageStatus';
import type { PagedQuery } from '../states/NextPageStatus';
import { Skeleton } from '../states/Skeleton';
import { RowSkeleton } from '../states/Skeletons';

interface CommentThreadStatusProps {
  query: PagedQuery<Comment>;
  /** True when no comment is shown and the contribution counts none. */
  isEmpty: boolean;
}

/** The end of a comment thread: empty, loading, failed, or the way to its next page. */
export function CommentThreadStatus({ query, isEmpty }: CommentThreadStatusProps) {
  const { t } = useTranslation(['contributions', 'common']);

  if (isEmpty) {
    return <AppText color="textMuted">{t('comments.empty')}</AppText>;
  }
  if (query.currentData) {
    return <NextPageStatus query={query} />;
  }
  if (query.isError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        title={t('comments.loadError')}
        action={{ label: t('common:actions.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Skeleton>
      <RowSkeleton />
      <RowSkeleton />
    </Skeleton>
  );
}
