import { canEditProject } from '@nabura/domain/permissions';
import { useNavigation } from '@react-navigation/native';

import type { LabelledAction } from '../../components/common/TextLink';
import { useJoinedProject } from '../useJoinedProjects';

/** Returns the action that opens an empty form, or undefined unless the user organises the project. */
export function useCreateActivityAction(
  routeName: 'EventForm' | 'ChallengeForm',
  projectId: string | undefined,
  label: string,
): LabelledAction | undefined {
  const navigation = useNavigation();
  const project = useJoinedProject(projectId);
  if (!project || !canEditProject(project)) {
    return undefined;
  }

  return { label, onPress: () => navigation.navigate(routeName, { projectId: project.id }) };
}
