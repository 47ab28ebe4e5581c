import { listAssignableRoles } from '@nabura/domain/members';
import { canModerateProject } from '@nabura/domain/permissions';
import type { MembershipRole, Project } from '@nabura/domain/projects';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/common/ChipGroup';
import { SearchBox } from '../../components/forms/SearchBox';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BanList } from '../../components/projects/BanList';
import { MemberList } from '../../components/projects/MemberList';
import { ProjectScreen } from '../../components/projects/ProjectScreen';
import { ListSkeleton } from '../../components/states/Skeletons';
import { useSearchText } from '../../hooks/useSearchText';
import type { ScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';

type MemberGroup = 'all' | Exclude<MembershipRole, 'member'> | 'banned';

function MemberBrowser({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const [group, setGroup] = useState<MemberGroup>('all');
  const [typedText, setTypedText] = useState('');
  const q = useSearchText(typedText);

  const roles = listAssignableRoles(project).filter(role => role !== 'member');
  const groups: MemberGroup[] = ['all', ...roles, 'banned'];

  return (
    <>
      <ChipGroup
        label={t('members.title')}
        options={groups.map(value => ({ value, label: t(`members.groups.${value}`) }))}
        value={group}
        onChange={setGroup}
      />
      {group === 'banned' ? (
        <BanList projectId={project.id} />
      ) : (
        <>
          <View style={styles.search}>
            <SearchBox
              placeholder={t('searchByName')}
              value={typedText}
              onChangeText={setTypedText}
            />
          </View>
          <MemberList project={project} filter={{ q, role: group === 'all' ? undefined : group }} />
        </>
      )}
    </>
  );
}

export function MemberListScreen({ route }: ScreenProps<'MemberList'>) {
  const { t } = useTranslation('projects');

  return (
    <ProjectScreen
      projectId={route.params.projectId}
      isAllowed={canModerateProject}
      header={<ScreenHeader title={t('members.title')} />}
      skeleton={<ListSkeleton />}
    >
      {project => <MemberBrowser project={project} />}
    </ProjectScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
