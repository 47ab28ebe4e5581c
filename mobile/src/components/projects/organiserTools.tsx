import { canEditProject } from '@nabura/domain/permissions';
import { PROJECT_STATUSES } from '@nabura/domain/projects';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useContributionExport } from '../../hooks/exports/useContributionExport';
import { useChangeProjectStatus } from '../../hooks/projects/useChangeProjectStatus';
import { usePatternExport } from '../../hooks/traces/usePatternExport';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheets } from '../sheets/SheetProvider';
import { ToolGroup } from './ToolGroup';

export function CreationTools({ projectId }: { projectId: string }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();

  return (
    <ToolGroup
      title={t('tools.activities')}
      tools={[
        {
          icon: 'clipboard-outline',
          title: t('tools.createQuestionnaire'),
          onPress: () => navigation.navigate('QuestionnaireBuilder', { projectId }),
        },
        {
          icon: 'trophy-outline',
          tone: 'challenge',
          title: t('tools.createChallenge'),
          onPress: () => navigation.navigate('ChallengeForm', { projectId }),
        },
        {
          icon: 'calendar-outline',
          tone: 'event',
          title: t('tools.createEvent'),
          onPress: () => navigation.navigate('EventForm', { projectId }),
        },
      ]}
    />
  );
}

export function PeopleTools({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'invites']);
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { id: projectId, memberCount } = project;

  return (
    <ToolGroup
      title={t('tools.people')}
      tools={[
        {
          icon: 'people-outline',
          title: t('members.title'),
          subtitle: t('memberCount', { count: memberCount, value: formatNumber(memberCount) }),
          onPress: () => navigation.navigate('MemberList', { projectId }),
        },
        canEditProject(project) && {
          icon: 'person-add-outline',
          title: t('invites:title'),
          onPress: () => navigation.navigate('Invite', { projectId }),
        },
        {
          icon: 'qr-code-outline',
          title: t('invites:projectLink.title'),
          subtitle: t('invites:projectLink.summary'),
          onPress: () => navigation.navigate('ProjectLink', { projectId }),
        },
      ]}
    />
  );
}

export function SettingTools({ project }: { project: Project }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { showOptions } = useSheets();
  const [changeStatus] = useChangeProjectStatus(project);
  const { id: projectId, status } = project;

  function openStatusOptions() {
    const options = PROJECT_STATUSES.map(value => ({
      value,
      label: t(`statuses.${value}`),
      description: t(`statusDescriptions.${value}`),
    }));
    showOptions({ title: t('tools.status'), options, value: status, onChange: changeStatus });
  }

  return (
    <ToolGroup
      title={t('tools.settings')}
      tools={[
        canEditProject(project) && {
          icon: 'create-outline',
          title: t('form.editTitle'),
          onPress: () => navigation.navigate('EditProject', { projectId }),
        },
        canEditProject(project) && {
          icon: 'map-outline',
          title: t('zone.edit'),
          onPress: () => navigation.navigate('EditProjectZone', { projectId }),
        },
        {
          icon: 'eye-outline',
          title: t('tools.status'),
          subtitle: t(`statuses.${status}`),
          onPress: openStatusOptions,
        },
      ]}
    />
  );
}

export function ExportTools({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'traces']);
  const [openExportMenu, isExporting] = useContributionExport(project);
  const exportPatterns = usePatternExport(project);

  return (
    <ToolGroup
      title={t('tools.exports')}
      tools={[
        {
          icon: 'download-outline',
          title: t('tools.exportContributions'),
          subtitle: isExporting ? t('tools.exporting') : undefined,
          onPress: openExportMenu,
        },
        { icon: 'footsteps-outline', title: t('traces:patterns.export'), onPress: exportPatterns },
      ]}
    />
  );
}
