import type { FieldValues, Resolver } from 'react-hook-form';

import type { RouteTarget } from '../../navigation/routeTypes';
import type { CreationKind } from '../../store/outbox/creation';
import { useRestorableForm } from '../useRestorableForm';
import { useSubmitCreation } from '../useSubmitCreation';

interface ActivityFormOptions<Values extends FieldValues, Input> {
  kind: CreationKind<NoInfer<Input>>;
  projectId: string;
  /** The id of the published or unsent activity that the form edits. */
  activityId: string | undefined;
  isPublished: boolean;
  initialValues: Values;
  resolver: Resolver<Values, unknown, Input>;
  sendUpdate: (input: Input) => Promise<unknown>;
  /** Returns the screen that replaces the form once a new activity has reached the server. */
  getDetailTarget: (id: string) => RouteTarget;
}

/** The state, draft and saving of the event form and the challenge form. */
export function useActivityForm<
  Values extends FieldValues,
  Input extends { id: string; title: string },
>(options: ActivityFormOptions<Values, Input>) {
  const { kind, projectId, activityId, isPublished, initialValues, resolver } = options;
  const { form, isRestored, closeForm } = useRestorableForm({
    collectionName: `${kind.name}Drafts`,
    draftId: activityId ?? projectId,
    initialValues,
    resolver,
  });
  const unsentItemId = isPublished ? undefined : activityId;
  const submitCreation = useSubmitCreation(kind, { unsentItemId, isRestored });

  async function saveActivity(input: Input): Promise<void> {
    if (isPublished) {
      await options.sendUpdate(input);
      await closeForm();
    } else {
      const isStored = await submitCreation(input);
      await closeForm(isStored ? options.getDetailTarget(input.id) : undefined);
    }
  }

  return { form, isRestored, submitForm: form.handleSubmit(saveActivity) };
}
