import type { Comment } from '@nabura/domain/comments';
import type { ProjectAccess } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useCommentActions } from '../../hooks/comments/useCommentActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItem } from '../../hooks/useOutbox';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { commentKind } from '../../store/outbox/contributionKinds';
import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useSheets } from '../sheets/SheetProvider';
import { DeliveryStatus } from '../states/DeliveryStatus';

export function CommentRow({ comment, access }: { comment: Comment; access: ProjectAccess }) {
  const { t } = useTranslation(['contributions', 'common']);
  const styles = useStyles();
  const { formatAge } = useFormatters();
  const { showMenu } = useSheets();
  const actions = useCommentActions(comment, access);
  const outboxItem = useOutboxItem(commentKind, comment.id);
  const isOwn = comment.authorId === useAccount().userId;
  const authorName = usePersonName(comment.author);

  return (
    <View style={styles.row}>
      <Avatar person={comment.author} />
      <View style={[styles.box, isOwn && styles.ownBox]}>
        <AppText variant="secondary" color="textMuted" style={styles.heading}>
          <AppText variant="label">{isOwn ? t('common:person.you') : authorName}</AppText> ·{' '}
          {formatAge(comment.createdAt)}
        </AppText>
        <AppText selectable>{comment.body}</AppText>
        {comment.status === 'hidden' && (
          <Badge
            tone="danger"
            icon="eye-off-outline"
            label={joinFacts(t('moderation.hidden'), comment.moderationReason)}
          />
        )}
        {outboxItem && <DeliveryStatus item={outboxItem} />}
        {actions.length > 0 && (
          <Touchable
            aria-label={t('comments.options', { name: authorName })}
            onPress={() => showMenu({ actions })}
            style={styles.menuButton}
          >
            <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  box: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  ownBox: { backgroundColor: colors.tint },
  heading: { marginRight: spacing.xxl },
  menuButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
}));
