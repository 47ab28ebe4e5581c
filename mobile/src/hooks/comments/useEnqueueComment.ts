import type { NewComment } from '../../store/commentsApi';
import { commentKind } from '../../store/outbox/contributionKinds';
import { useEnqueue } from '../useOutbox';

export function useEnqueueComment(): (comment: NewComment) => Promise<void> {
  const enqueueEntry = useEnqueue(commentKind);

  return comment =>
    enqueueEntry({
      id: comment.id,
      payload: comment,
      title: comment.body,
      orderingKey: `comments:${comment.contributionId}`,
    });
}
