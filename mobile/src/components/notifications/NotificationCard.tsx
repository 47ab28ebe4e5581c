import type { Notification } from '@nabura/domain/notifications';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';
import { ReviewBadge } from '../contributions/ReviewBadge';
import { NotificationIcon } from './NotificationIcon';

interface NotificationCardProps {
  notification: Notification;
  isNew: boolean;
}

export function NotificationCard({ notification, isNew }: NotificationCardProps) {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const name = usePersonName(notification.actor);
  const { kind, subjectType, subjectId, otherActorCount, body, reviewStatus } = notification;

  const subjectActions = {
    contribution: () => navigation.navigate('ContributionDetail', { contributionId: subjectId }),
    event: () => navigation.navigate('EventDetail', { eventId: subjectId }),
    challenge: () => navigation.navigate('ChallengeDetail', { challengeId: subjectId }),
    questionnaire: () => navigation.navigate('Questionnaire', { questionnaireId: subjectId }),
  };

  const headline =
    otherActorCount > 0
      ? t('likeWithOthers', { name, count: otherActorCount })
      : t(`kinds.${kind}`, { name });

  return (
    <SurfaceCard onPress={subjectActions[subjectType]} style={styles.card}>
      <NotificationIcon notification={notification} />
      <View style={styles.content}>
        <View>
          <AppText variant="label" color={isNew ? 'link' : 'textMuted'}>
            {headline}
          </AppText>
          <AppText variant="bodyStrong">{notification.subjectTitle}</AppText>
        </View>
        {reviewStatus && <ReviewBadge reviewStatus={reviewStatus} />}
        {!!body && (
          <AppText variant="secondary" numberOfLines={2}>
            {body}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {joinFacts(formatAge(notification.createdAt), notification.projectTitle)}
        </AppText>
      </View>
      {isNew && <View style={styles.dot} />}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.xs },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.link,
  },
}));
