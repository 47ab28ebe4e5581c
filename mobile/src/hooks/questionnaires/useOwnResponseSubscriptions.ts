import { useEffect } from 'react';

import { useAccount } from '../../context/AccountContext';
import { responsesApi } from '../../store/responsesApi';
import { useOpenSurveys } from './useOpenSurveys';

const { listOwnResponsePins, listOwnResponses } = responsesApi.endpoints;

/** Keeps a surveyor's earlier responses on the device, also for a survey that was never opened. */
export function useOwnResponseSubscriptions(): void {
  const { dispatch } = useAccount().store;
  const startedSurveys = useOpenSurveys().filter(survey => survey.ownResponseCount > 0);

  // The effect compares a string by value, and would compare an array by identity.
  const serializedIds = JSON.stringify(startedSurveys.map(survey => survey.id));

  useEffect(() => {
    const subscriptions = (JSON.parse(serializedIds) as string[]).flatMap(id => [
      dispatch(listOwnResponses.initiate(id, { forceRefetch: true })),
      dispatch(listOwnResponsePins.initiate(id, { forceRefetch: true })),
    ]);
    return () => subscriptions.forEach(subscription => subscription.unsubscribe());
  }, [dispatch, serializedIds]);
}
