import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChallengeForm } from '../../components/challenges/ChallengeForm';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import { useOutboxItem } from '../../hooks/useOutbox';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useGetChallengeQuery } from '../../store/challengesApi';
import { challengeKind } from '../../store/outbox/activityKinds';

export function ChallengeFormScreen({ route }: ScreenProps<'ChallengeForm'>) {
  const { projectId, challengeId } = route.params;
  const { t } = useTranslation('challenges');
  // Read once, so that the form keeps its input if an attempt in flight succeeds meanwhile.
  const [unsentChallenge] = useState(useOutboxItem(challengeKind, challengeId)?.payload.input);
  const isPublished = challengeId !== undefined && !unsentChallenge;
  const query = useGetChallengeQuery(isPublished ? challengeId : skipToken);

  return (
    <Screen>
      <ScreenHeader isModal title={t(challengeId ? 'form.editTitle' : 'form.createTitle')} />
      {isPublished ? (
        <QueryView query={query}>
          {challenge => <ChallengeForm projectId={projectId} challenge={challenge} isPublished />}
        </QueryView>
      ) : (
        <ChallengeForm projectId={projectId} challenge={unsentChallenge} isPublished={false} />
      )}
    </Screen>
  );
}
