import { isReviewableType } from '@nabura/domain/contributions';
import type { Contribution } from '@nabura/domain/contributions';
import { canModerateProject, canReactToContent } from '@nabura/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { PillButton } from '../common/PillButton';
import { LocationCard } from '../map/LocationCard';
import { CONTRIBUTION_APPEARANCES } from './appearances';
import { CommentCountButton } from './CommentCountButton';
import { TypeBadge } from './ContributionBadges';
import { ContributionNotices } from './ContributionNotices';
import { LikeButton } from './LikeButton';
import { ReviewTimeline } from './ReviewTimeline';

interface ContributionBodyProps {
  contribution: Contribution;
  isPublished: boolean;
  onCommentsPress: () => void;
}

export function ContributionBody({
  contribution,
  isPublished,
  onCommentsPress,
}: ContributionBodyProps) {
  const { id, type, author, description, projectAccess, reviews } = contribution;
  const { t } = useTranslation('contributions');
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const authorName = usePersonName(author);
  const locationText = joinFacts(contribution.address, useDistanceLabel(contribution));
  const hasPhotos = contribution.photoKeys.length > 0;

  return (
    <View style={styles.body}>
      <ContributionNotices contribution={contribution} />
      <View style={styles.summary}>
        <TypeBadge type={type} theme={contribution.theme} />
        {isPublished && (
          <View style={styles.counters}>
            <LikeButton
              contribution={contribution}
              isDisabled={!canReactToContent(contribution, projectAccess)}
            />
            <CommentCountButton count={contribution.commentCount} onPress={onCommentsPress} />
          </View>
        )}
      </View>
      <AppText role="heading" variant="heading">
        {contribution.title}
      </AppText>
      <ListRow
        leading={<Avatar person={author} size={40} />}
        title={authorName}
        subtitle={joinFacts(formatAge(contribution.createdAt), contribution.projectTitle)}
        trailing={false}
        onPress={
          author ? () => navigation.navigate('PersonProfile', { userId: author.id }) : undefined
        }
      />
      {!!description && <AppText selectable>{description}</AppText>}
      {reviews.length > 0 && <ReviewTimeline reviews={reviews} />}
      {isReviewableType(type) && canModerateProject(projectAccess) && (
        <PillButton
          variant="secondary"
          icon="megaphone-outline"
          label={t('detail.replyOfficially')}
          onPress={() => navigation.navigate('ReviewForm', { contributionId: id })}
        />
      )}
      {hasPhotos && (
        <LocationCard
          position={contribution}
          pin={CONTRIBUTION_APPEARANCES[type]}
          caption={locationText}
        />
      )}
      {!hasPhotos && !!locationText && (
        <View style={styles.row}>
          <Icon name="location-outline" size={18} color="textMuted" />
          <AppText variant="secondary" color="textMuted" style={styles.flexible}>
            {locationText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  flexible: { flex: 1 },
  counters: { flexDirection: 'row', marginVertical: -10, marginRight: -6 },
});
