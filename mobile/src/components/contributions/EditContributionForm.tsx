import { contributionInputSchema } from '@nabura/domain/contributions';
import type { ContributionInput } from '@nabura/domain/contributions';

import { useContribution } from '../../hooks/contributions/useContribution';
import { useUnsentContributions } from '../../hooks/contributions/useUnsentContributions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { useEnqueue, useOutboxHold } from '../../hooks/useOutbox';
import { contributionKind, createContributionEntry } from '../../store/outbox/contributionKinds';
import { QueryView } from '../states/QueryView';
import { ContributionForm } from './ContributionForm';

/** Edits a published contribution, or one that is still in the outbox. */
export function EditContributionForm({ contributionId }: { contributionId: string }) {
  const closeScreen = useCloseScreen();
  const query = useContribution(contributionId);
  const projects = useJoinedProjects() ?? [];
  const enqueueContribution = useEnqueue(contributionKind);
  const isUnsent = useUnsentContributions().some(({ id }) => id === contributionId);
  useOutboxHold(contributionId);

  async function saveContribution(input: ContributionInput, projectTitle: string) {
    const operation = isUnsent ? 'upsert' : 'update';
    await enqueueContribution(createContributionEntry({ input, projectTitle, operation }));
    return true;
  }

  return (
    <QueryView query={query}>
      {contribution => (
        <ContributionForm
          isEdit
          initialValues={contributionInputSchema.parse(contribution)}
          projects={projects}
          saveContribution={input => saveContribution(input, contribution.projectTitle)}
          onSaved={() => closeScreen()}
        />
      )}
    </QueryView>
  );
}
