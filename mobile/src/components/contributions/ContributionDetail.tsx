import type { Comment } from '@nabura/domain/comments';
import type { Contribution } from '@nabura/domain/contributions';
import { canReactToContent } from '@nabura/domain/permissions';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useCommentThread } from '../../hooks/comments/useCommentThread';
import { useContributionActions } from '../../hooks/contributions/useContributionActions';
import { useUnsentContributions } from '../../hooks/contributions/useUnsentContributions';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useHeroScroll } from '../../hooks/useHeroScroll';
import { useProjectSubscription } from '../../hooks/useRealtime';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../styles/tokens';
import { CommentComposer } from '../comments/CommentComposer';
import { CommentRow } from '../comments/CommentRow';
import { CommentThreadStatus } from '../comments/CommentThreadStatus';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { MenuButton } from '../common/MenuButton';
import { FloatingHeader } from '../layout/FloatingHeader';
import { ItemList } from '../layout/ItemList';
import { fetchNextPageIfIdle } from '../states/NextPageStatus';
import { ContributionBody } from './ContributionBody';
import { ContributionHero, HERO_HEIGHT } from './ContributionHero';

interface ContributionDetailProps {
  contribution: Contribution;
  refetchContribution: () => unknown;
}

export function ContributionDetail({ contribution, refetchContribution }: ContributionDetailProps) {
  const { id, projectAccess } = contribution;
  const { t } = useTranslation(['contributions', 'errors']);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const { isPastHero, handleScroll } = useHeroScroll(HERO_HEIGHT);

  const isPublished = !useUnsentContributions().some(unsent => unsent.id === id);
  const actions = useContributionActions(contribution, isPublished);
  const { comments, query } = useCommentThread(id, isPublished);
  const refreshControl = useRefreshControl(
    () => isPublished && Promise.all([refetchContribution(), query.refetch()]),
  );
  useProjectSubscription([contribution.projectId]);

  function scrollToLastComment() {
    listRef.current?.scrollToEnd({ animated: true });
  }

  const header = (
    <>
      <ContributionHero contribution={contribution} />
      <ContributionBody
        contribution={contribution}
        isPublished={isPublished}
        onCommentsPress={scrollToLastComment}
      />
      {isPublished && (
        <AppText role="heading" variant="subheading" style={styles.threadTitle}>
          {t('comments.title')}
        </AppText>
      )}
    </>
  );

  const footer = (
    <View style={styles.footer}>
      <CommentThreadStatus
        query={query}
        isEmpty={comments.length + contribution.commentCount === 0}
      />
      {projectAccess.status === 'closed' && (
        <Banner tone="neutral" icon="lock-closed-outline" title={t('errors:project_closed')} />
      )}
      {projectAccess.isBanned && (
        <Banner tone="neutral" icon="lock-closed-outline" title={t('errors:user_banned')} />
      )}
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={Math.min(spacing.sm - bottomInset, 0)}
      style={styles.detail}
    >
      <ItemList
        ref={listRef}
        data={comments}
        renderItem={({ item }) => <CommentRow comment={item} access={projectAccess} />}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={undefined}
        ListFooterComponent={isPublished ? footer : null}
        contentContainerStyle={{ paddingBottom: bottomInset + spacing.lg }}
        refreshControl={refreshControl}
        onScroll={handleScroll}
        onEndReached={() => fetchNextPageIfIdle(query)}
      />
      {isPublished && canReactToContent(contribution, projectAccess) && (
        <CommentComposer contributionId={id} onCommentQueued={scrollToLastComment} />
      )}
      <FloatingHeader isOpaque={isPastHero} title={contribution.title}>
        <MenuButton variant="floating" actions={actions} />
      </FloatingHeader>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  detail: { flex: 1 },
  threadTitle: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.md },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
