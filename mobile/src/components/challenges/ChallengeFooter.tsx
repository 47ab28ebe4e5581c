import type { Challenge } from '@nabura/domain/challenges';
import { hasEnded, hasStarted } from '@nabura/domain/periods';
import { canReactInProject } from '@nabura/domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useParticipation } from '../../hooks/challenges/useParticipation';
import { useOfferNotifications } from '../../hooks/notifications/useNotificationPermission';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureMembership } from '../../hooks/useEnsureMembership';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';

/** Join, and afterwards the way to make progress. */
export function ChallengeFooter({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation('challenges');
  const navigation = useNavigation();
  const nowMs = usePlatform().clock.getTimeMs();
  const ensureMembership = useEnsureMembership();
  const offerNotifications = useOfferNotifications();
  const { isParticipating, setParticipation } = useParticipation(challenge);
  const { metric, projectId, projectTitle, projectAccess } = challenge;

  const [joinChallenge, isJoining] = useAsyncAction(async () => {
    if (await ensureMembership({ id: projectId, title: projectTitle, role: projectAccess.role })) {
      await setParticipation(true);
      offerNotifications('reminders');
    }
  });

  function openNextStep() {
    if (metric === 'trace_km') {
      navigation.navigate('Tabs', { screen: 'Traces' }, { pop: true });
    } else {
      const type = metric === 'places' ? 'place' : undefined;
      navigation.navigate('ContributionForm', { projectId, type });
    }
  }

  const isAwaitingStart = isParticipating && !hasStarted(challenge, nowMs);
  if (isAwaitingStart || hasEnded(challenge, nowMs) || !canReactInProject(projectAccess)) {
    return null;
  }

  return (
    <Footer>
      {isParticipating ? (
        <PillButton label={t(`nextStep.${metric}`)} onPress={openNextStep} />
      ) : (
        <PillButton label={t('join')} isLoading={isJoining} onPress={joinChallenge} />
      )}
    </Footer>
  );
}
