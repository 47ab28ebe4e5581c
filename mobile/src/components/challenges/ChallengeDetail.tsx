import { applyParticipation, isChallengeCompleted } from '@nabura/domain/challenges';
import type { Challenge } from '@nabura/domain/challenges';
import { hasEnded } from '@nabura/domain/periods';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useChallengeActions } from '../../hooks/challenges/useChallengeActions';
import { useChallengeTexts } from '../../hooks/challenges/useChallengeTexts';
import { useParticipation } from '../../hooks/challenges/useParticipation';
import { useFormatters } from '../../hooks/useFormatters';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { joinFacts } from '../../i18n/formatters';
import { spacing } from '../../styles/tokens';
import { OrganisingProjectRow } from '../activities/OrganisingProjectRow';
import { ProjectAccessBanner } from '../activities/ProjectAccessBanner';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ScrollContent } from '../layout/ScrollContent';
import { ChallengeEmblem } from './ChallengeEmblem';
import { ChallengeFooter } from './ChallengeFooter';
import { ChallengeGroupSection } from './ChallengeGroupSection';
import { ChallengeProgressCard } from './ChallengeProgressCard';
import { MenuButton } from '../common/MenuButton';

interface ChallengeDetailProps {
  challenge: Challenge;
  onRefresh: () => unknown;
}

export function ChallengeDetail({ challenge: fetchedChallenge, onRefresh }: ChallengeDetailProps) {
  const { t } = useTranslation('challenges');
  const { clock } = usePlatform();
  const { formatDate, formatTime } = useFormatters();
  const { isParticipating } = useParticipation(fetchedChallenge);
  const challenge = applyParticipation(fetchedChallenge, isParticipating);
  const { goalText, timingText } = useChallengeTexts(challenge);
  const actions = useChallengeActions(challenge);
  const refreshControl = useRefreshControl(onRefresh);

  const { startsAt, endsAt } = challenge;
  const isOver = hasEnded(challenge, clock.getTimeMs());
  const dateOptions = isSameYear(startsAt, endsAt) ? undefined : ({ year: 'numeric' } as const);

  return (
    <>
      <ScreenHeader title={t('detailTitle')}>
        <MenuButton actions={actions} />
      </ScreenHeader>

      <ScrollContent refreshControl={refreshControl}>
        <View style={styles.summary}>
          <ChallengeEmblem isCompleted={isChallengeCompleted(challenge)} />
          <AppText role="heading" variant="heading" align="center">
            {challenge.title}
          </AppText>
          <AppText variant="bodyStrong" tone="challenge" align="center">
            {joinFacts(t('goalLabel', { goal: goalText }), timingText)}
          </AppText>
        </View>
        {!isOver && <ProjectAccessBanner access={challenge.projectAccess} />}
        <ChallengeProgressCard challenge={challenge} />
        <ListRow
          title={`${formatDate(startsAt, dateOptions)} – ${formatDate(endsAt, dateOptions)}`}
          subtitle={t(isOver ? 'endedTime' : 'endTime', { time: formatTime(endsAt) })}
          leading={<IconTile icon="calendar-outline" tone="challenge" />}
        />
        <OrganisingProjectRow activity={challenge} />
        {challenge.participantCount > 0 && <ChallengeGroupSection challenge={challenge} />}
      </ScrollContent>

      <ChallengeFooter challenge={challenge} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginBottom: spacing.sm },
});
