import { isChallengeCompleted } from '@nabura/domain/challenges';
import type { ChallengeSummary } from '@nabura/domain/challenges';
import { hasEnded, hasStarted } from '@nabura/domain/periods';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '../../context/PlatformContext';
import { useChallengeTexts } from '../../hooks/challenges/useChallengeTexts';
import { useParticipation } from '../../hooks/challenges/useParticipation';
import { joinFacts } from '../../i18n/formatters';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { ProgressBar } from '../common/ProgressBar';

interface ChallengeCardProps {
  challenge: ChallengeSummary;
}

export const ChallengeCard = memo(function ChallengeCardContent({ challenge }: ChallengeCardProps) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const nowMs = usePlatform().clock.getTimeMs();
  const { isParticipating } = useParticipation(challenge);
  const { goalText, progressText, timingText } = useChallengeTexts(challenge);

  const isCompleted = isChallengeCompleted({ ...challenge, isParticipating });
  const isMissed = hasEnded(challenge, nowMs) && !isCompleted;
  const hasProgress = isParticipating && hasStarted(challenge, nowMs) && !isCompleted;

  return (
    <ListCard
      title={challenge.title}
      subtitle={joinFacts(
        hasProgress ? progressText : goalText,
        isCompleted ? t('completed.badge') : timingText,
      )}
      leading={
        <IconTile
          icon={isCompleted ? 'trophy' : 'trophy-outline'}
          tone={isMissed ? 'neutral' : 'challenge'}
        />
      }
      onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
    >
      {hasProgress && !isMissed && (
        <View aria-hidden>
          <ProgressBar
            label={t('progress')}
            fraction={challenge.progressValue / challenge.target}
          />
        </View>
      )}
    </ListCard>
  );
});
