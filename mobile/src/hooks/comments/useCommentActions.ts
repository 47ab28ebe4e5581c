import type { Comment } from '@nabura/domain/comments';
import type { ProjectAccess } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useAccount } from '../../context/AccountContext';
import { useDeleteCommentMutation, useModerateCommentMutation } from '../../store/commentsApi';
import { commentKind } from '../../store/outbox/contributionKinds';
import { useContentActions } from '../contributions/useContentActions';
import { useOutboxItem } from '../useOutbox';
import { useOutboxItemActions } from '../useOutboxItemActions';

export function useCommentActions(comment: Comment, access: ProjectAccess): MenuAction[] {
  const { id, authorId } = comment;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const [deleteComment] = useDeleteCommentMutation();
  const [moderateComment] = useModerateCommentMutation();
  const outboxItem = useOutboxItem(commentKind, id);
  const listItemActions = useOutboxItemActions();

  const contentActions = useContentActions({
    subjectType: 'comment',
    content: comment,
    access,
    restoreContent: () => moderateComment({ id, status: 'published' }).unwrap(),
    deleteContent: () => deleteComment(id).unwrap(),
  });

  if (outboxItem) {
    return listItemActions(outboxItem);
  }
  if (authorId === null || authorId === userId) {
    return contentActions;
  }

  const profileAction: MenuAction = {
    icon: 'person-outline',
    label: t('actions.viewProfile'),
    onPress: () => navigation.navigate('PersonProfile', { userId: authorId }),
  };
  return [profileAction, ...contentActions];
}
