import { StackActions, useNavigation } from '@react-navigation/native';

import type { RouteTarget } from '../../navigation/routeTypes';
import type { OutboxKind } from '../../store/outbox/outboxKind';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSubmitToOutbox } from '../useSubmitToOutbox';

interface SaveActivityOptions<Input> {
  kind: OutboxKind<Input>;
  isPublished: boolean;
  isDirty: boolean;
  sendUpdate: (input: Input) => Promise<unknown>;
  /** The screen that replaces the form once a new activity has reached the server. */
  detailTarget: RouteTarget;
}

/** Guards the form of an event or a challenge, and returns the function that saves and closes it. */
export function useSaveActivity<Input extends { id: string; title: string }>(
  options: SaveActivityOptions<Input>,
) {
  const { kind, isPublished, isDirty, sendUpdate, detailTarget } = options;
  const navigation = useNavigation();
  const submitEntry = useSubmitToOutbox(kind);
  const { allowRemoval } = useDiscardGuard(isDirty);

  return async function saveActivity(input: Input): Promise<void> {
    if (isPublished) {
      await sendUpdate(input);
      allowRemoval();
      navigation.goBack();
      return;
    }

    const outcome = await submitEntry({ id: input.id, title: input.title, payload: input });
    allowRemoval();
    if (outcome === 'sent') {
      navigation.dispatch(StackActions.replace(detailTarget.name, detailTarget.params));
    } else {
      navigation.goBack();
    }
  };
}
