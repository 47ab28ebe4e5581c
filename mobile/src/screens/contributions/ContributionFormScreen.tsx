import { useTranslation } from 'react-i18next';

import { EditContributionForm } from '../../components/contributions/EditContributionForm';
import { NewContributionForm } from '../../components/contributions/NewContributionForm';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { QueryView } from '../../components/states/QueryView';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useListJoinedProjectsQuery } from '../../store/projectsApi';

export function ContributionFormScreen({ route }: ScreenProps<'ContributionForm'>) {
  const { contributionId, ...prefilledValues } = route.params ?? {};
  const { t } = useTranslation('contributions');
  const projectsQuery = useListJoinedProjectsQuery();

  return (
    <Screen>
      <ScreenHeader isModal title={t(contributionId ? 'form.editTitle' : 'form.createTitle')} />
      {contributionId ? (
        <EditContributionForm contributionId={contributionId} />
      ) : (
        <QueryView query={projectsQuery}>
          {projects => <NewContributionForm joinedProjects={projects} {...prefilledValues} />}
        </QueryView>
      )}
    </Screen>
  );
}
