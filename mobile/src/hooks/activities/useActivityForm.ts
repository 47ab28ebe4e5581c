import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, Resolver } from 'react-hook-form';

import { usePlatform } from '../../context/PlatformContext';
import type { RouteTarget } from '../../navigation/routeTypes';
import type { OutboxKind } from '../../store/outbox/outboxKind';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormDraft } from '../useFormDraft';
import { useCollection } from '../useStoredRecords';
import { useSubmitToOutbox } from '../useSubmitToOutbox';

type ActivityInput<Fields> = Fields & { id: string; projectId: string };

interface ActivityFormOptions<Values extends FieldValues, Fields> {
  kind: OutboxKind<ActivityInput<NoInfer<Fields>>>;
  projectId: string;
  /** The id of the published or unsent activity that the form edits. */
  activityId: string | undefined;
  isPublished: boolean;
  initialValues: Values;
  resolver: Resolver<Values, unknown, Fields>;
  sendUpdate: (input: ActivityInput<Fields>) => Promise<unknown>;
  /** Returns the screen that replaces the form once a new activity has reached the server. */
  getDetailTarget: (id: string) => RouteTarget;
}

/** The state, draft and saving of the event form and the challenge form. */
export function useActivityForm<Values extends FieldValues, Fields extends { title: string }>(
  options: ActivityFormOptions<Values, Fields>,
) {
  const { kind, projectId, activityId, isPublished, initialValues, resolver } = options;
  const navigation = useNavigation();
  const { random } = usePlatform();
  const submitEntry = useSubmitToOutbox(kind);
  const [id] = useState(() => activityId ?? random.createUuid());

  const drafts = useCollection<Values>({ name: `${kind.name}Drafts`, isKeptAfterSignOut: true });
  const draftId = activityId ?? projectId;
  const [restoredDraft] = useState(drafts.getRecord(draftId));
  const defaultValues = (restoredDraft ?? initialValues) as DefaultValues<Values>;
  const form = useForm({ resolver, defaultValues });

  const hasUnsavedInput = form.formState.isDirty || !!restoredDraft;
  const { removeDraft } = useFormDraft(form, drafts, draftId, hasUnsavedInput);
  const [discardDraft] = useAsyncAction(removeDraft);
  const { allowRemoval } = useDiscardGuard(hasUnsavedInput, discardDraft);

  /** Resolves with whether the server has created the activity. */
  async function sendInput(input: ActivityInput<Fields>): Promise<boolean> {
    if (isPublished) {
      await options.sendUpdate(input);
      return false;
    }
    return (await submitEntry({ id, title: input.title, payload: input })) === 'sent';
  }

  async function saveAndClose(fields: Fields): Promise<void> {
    const isCreated = await sendInput({ ...fields, id, projectId });
    await removeDraft();
    allowRemoval();

    const { name, params } = options.getDetailTarget(id);
    navigation.dispatch(isCreated ? StackActions.replace(name, params) : StackActions.pop());
  }

  return { form, isRestored: !!restoredDraft, submitForm: form.handleSubmit(saveAndClose) };
}
