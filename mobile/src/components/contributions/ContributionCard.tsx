import type { ContributionSummary } from '@nabura/domain/contributions';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDistanceLabel } from '../../hooks/useDistanceLabel';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const widthStyle = useIsLargeText() ? styles.fullWidth : styles.flexible;

  return (
    <View style={[styles.byline, widthStyle]}>
      <Avatar person={contribution.author} size={26} />
      <AppText variant="secondary" color="textMuted" style={styles.flexible}>
        {joinFacts(authorName, formatAge(contribution.createdAt), distanceLabel)}
      </AppText>
    </View>
  );
}

export const ContributionCard = memo(({ contribution }: ContributionCardProps) => {
  const { id, type, title, commentCount, status } = contribution;
  const navigation = useNavigation();
  const outboxItem = useOutboxItem(contributionKind, id);
  const [photoKey] = contribution.photoKeys;
  const isLargeText = useIsLargeText();
  const hasWidePhoto = isLargeText || type === 'idea' || type === 'place';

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
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: spacing.xs,
  },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
});
