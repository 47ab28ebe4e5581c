import { projectDetailsSchema } from '@nabura/domain/projects';
import type { ProjectDetails } from '@nabura/domain/projects';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { usePlatform } from '../../context/PlatformContext';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { projectKind } from '../../store/outbox/projectKinds';
import { useAsyncAction } from '../useAsyncAction';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFormDraft } from '../useFormDraft';
import { useEnqueue, useOutboxHold, useOutboxItem } from '../useOutbox';
import { useSchemaResolver } from '../useSchemaResolver';
import { useCollection } from '../useStoredRecords';
import { useSubmitToOutbox } from '../useSubmitToOutbox';
import { NEW_PROJECT_DRAFT_ID, useProjectFormZone } from './useProjectFormZone';

const EMPTY_DETAILS: ProjectDetails = { title: '', description: '', isProfessional: false };

const DETAILS_COLLECTION: CollectionDefinition<ProjectDetails> = {
  name: 'projectFormDetails',
  isKeptAfterSignOut: true,
};

/** The form of a new or unsent project. Its input survives a killed app. */
export function useCreateProjectForm(unsentProjectId: string | undefined) {
  const navigation = useNavigation();
  const { random } = usePlatform();
  const enqueueProject = useEnqueue(projectKind);
  const submitProject = useSubmitToOutbox(projectKind);
  const [id] = useState(() => unsentProjectId ?? random.createUuid());
  const draftId = unsentProjectId ?? NEW_PROJECT_DRAFT_ID;
  const drafts = useCollection(DETAILS_COLLECTION);
  const [restoredDetails] = useState(() => drafts.getRecord(draftId));
  const { title, description, isProfessional } =
    useOutboxItem(projectKind, unsentProjectId)?.payload ?? EMPTY_DETAILS;
  const { zone, isZoneChanged, removeZone } = useProjectFormZone(unsentProjectId);
  useOutboxHold(draftId);

  const form = useForm({
    resolver: useSchemaResolver(projectDetailsSchema),
    defaultValues: restoredDetails ?? { title, description, isProfessional },
  });
  const areDetailsChanged = form.formState.isDirty || restoredDetails !== undefined;
  const { removeDraft } = useFormDraft(form, drafts, draftId, areDetailsChanged);

  const [removeStoredInput] = useAsyncAction(() => Promise.all([removeDraft(), removeZone()]));
  const { allowRemoval } = useDiscardGuard(areDetailsChanged || isZoneChanged, removeStoredInput);

  const [createProject, isCreating] = useAsyncAction(
    form.handleSubmit(async details => {
      if (!zone) {
        return;
      }

      const payload = { ...details, id, zone, status: 'draft' } as const;
      // An unsent project is held until the form closes, so there is no attempt to wait for.
      const saveProject = unsentProjectId ? enqueueProject : submitProject;
      const outcome = await saveProject({ id, title: details.title, payload });

      allowRemoval();
      if (outcome === 'sent') {
        navigation.dispatch(StackActions.replace('ProjectDetail', { projectId: id }));
      } else {
        navigation.goBack();
      }
      removeStoredInput();
    }),
  );

  const isZoneMissing = form.formState.isSubmitted && !zone;
  return { control: form.control, zone, isZoneMissing, createProject, isCreating };
}
