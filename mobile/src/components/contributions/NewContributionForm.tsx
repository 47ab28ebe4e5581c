import type { ContributionInput, ContributionType } from '@nabura/domain/contributions';
import type { Position } from '@nabura/domain/geometry';
import { canReactInProject } from '@nabura/domain/permissions';
import type { Project } from '@nabura/domain/projects';
import { isInsideZone } from '@nabura/domain/zones';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureError } from '../../api/failures';
import { usePlatform } from '../../context/PlatformContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useEnsureMembership } from '../../hooks/useEnsureMembership';
import { useEnqueue } from '../../hooks/useOutbox';
import { contributionKind, createContributionEntry } from '../../store/outbox/contributionKinds';
import { removeDuplicateItems } from '../../store/paging';
import { useGetProjectQuery } from '../../store/projectsApi';
import { JoinProjectView } from '../feed/JoinProjectView';
import { ScrollContent } from '../layout/ScrollContent';
import { DetailSkeleton } from '../states/Skeletons';
import { ContributionForm } from './ContributionForm';

interface NewContributionFormProps {
  joinedProjects: Project[];
  /** May be a project that the user has not joined; saving then offers Join. */
  projectId?: string;
  type?: ContributionType;
  position?: Position;
}

export function NewContributionForm(props: NewContributionFormProps) {
  const { joinedProjects, projectId, type = 'idea', position } = props;
  const { t } = useTranslation('feed');
  const closeScreen = useCloseScreen();
  const [contributionId] = useState(usePlatform().random.createUuid);
  const enqueueContribution = useEnqueue(contributionKind);
  const ensureMembership = useEnsureMembership();

  const isJoined = joinedProjects.some(({ id }) => id === projectId);
  const { currentData: otherProject = [], isLoading } = useGetProjectQuery(
    projectId && !isJoined ? projectId : skipToken,
  );
  const projects = removeDuplicateItems(joinedProjects.concat(otherProject)).filter(
    canReactInProject,
  );

  const defaultProject =
    projects.find(({ zone }) => position && isInsideZone(position, zone)) ??
    projects.find(({ id }) => id === projectId) ??
    projects[0];

  async function saveContribution(input: ContributionInput): Promise<boolean> {
    const project = projects.find(({ id }) => id === input.projectId);
    if (!project) {
      throw new FailureError('membership_required', `projectId ${input.projectId} is not joined`);
    }
    if (!(await ensureMembership(project))) {
      return false;
    }

    await enqueueContribution(
      createContributionEntry({ input, projectTitle: project.title, operation: 'create' }),
    );
    return true;
  }

  if (isLoading || !defaultProject) {
    return (
      <ScrollContent>
        {isLoading ? <DetailSkeleton /> : <JoinProjectView message={t('join.hint')} />}
      </ScrollContent>
    );
  }
  return (
    <ContributionForm
      isEdit={false}
      initialValues={{
        id: contributionId,
        projectId: defaultProject.id,
        type,
        theme: null,
        title: '',
        description: '',
        address: '',
        photoKeys: [],
        ...position,
      }}
      projects={projects}
      saveContribution={saveContribution}
      onSaved={savedId =>
        closeScreen({ name: 'ContributionDetail', params: { contributionId: savedId } })
      }
    />
  );
}
