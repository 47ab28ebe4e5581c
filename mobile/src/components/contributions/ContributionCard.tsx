import type { ContributionSummary } from '@nabura/domain/contributions';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useOutboxItem } from '../../hooks/useOutbox';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { contributionKind } from '../../store/outbox/contributionKinds';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { SurfaceCard } from '../common/SurfaceCard';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { CommentCountButton } from './CommentCountButton';
import { ContributionBadges } from './ContributionBadges';
import { LikeButton } from './LikeButton';

interface ContributionCardProps {
  contribution: ContributionSummary;
}

function Byline({ contribution }: ContributionCardProps) {
  const { formatAge } = useFormatters();
  const authorName = usePersonName(contribution.author);
  const distanceLabel = useDistanceLabel(contribution);

  return (
    <>
      <Avatar person={contribution.author} size={26} />
      <AppText variant="secondary" color="textMuted" style={styles.byline}>
        {joinFacts(authorName, formatAge(contribution.createdAt), distanceLabel)}
      </AppText>
    </>
  );
}

export const ContributionCard = memo(({ contribution }: ContributionCardProps) => {
  const { id, type, title, commentCount, status } = contribution;
  const navigation = useNavigation();
  const outboxItem = useOutboxItem(contributionKind, id);
  const [photoKey] = contribution.photoKeys;
  const hasWidePhoto = type === 'idea' || type === 'place';

  function openDetail() {
    navigation.navigate('ContributionDetail', { contributionId: id });
  }

  return (
    <SurfaceCard isFlush>
      <Touchable onPress={openDetail}>
        {!!photoKey && hasWidePhoto && <Photo photoKey={photoKey} style={styles.widePhoto} />}
        <View style={styles.summary}>
          <View style={styles.text}>
            <ContributionBadges contribution={contribution} />
            <AppText variant="cardTitle">{title}</AppText>
          </View>
          {!!photoKey && !hasWidePhoto && <Photo photoKey={photoKey} style={styles.thumbnail} />}
        </View>
      </Touchable>
      <View style={styles.footer}>
        {outboxItem ? (
          <DeliveryStatus item={outboxItem} />
        ) : (
          <>
            <Byline contribution={contribution} />
            <LikeButton contribution={contribution} isDisabled={status === 'hidden'} />
            <CommentCountButton count={commentCount} onPress={openDetail} />
          </>
        )}
      </View>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  widePhoto: { width: '100%', aspectRatio: 2.1 },
  thumbnail: { width: 76, height: 76, borderRadius: radii.input },
  summary: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14 },
  text: { flex: 1, gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  byline: { flex: 1, marginLeft: spacing.sm, marginVertical: spacing.xs },
});
