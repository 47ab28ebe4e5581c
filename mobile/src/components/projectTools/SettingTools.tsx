import { canEditProject } from '@nabura/domain/permissions';
import { PROJECT_STATUSES } from '@nabura/domain/projects';
import type { Project } from '@nabura/domain/projects';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useChangeProjectStatus } from '../../hooks/projects/useChangeProjectStatus';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useSheets } from '../sheets/SheetProvider';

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
    <Section title={t('tools.settings')}>
      <RowGroup>
        {canEditProject(project) && (
          <IconRow
            icon="create-outline"
            title={t('form.editTitle')}
            onPress={() => navigation.navigate('EditProject', { projectId })}
          />
        )}
        {canEditProject(project) && (
          <IconRow
            icon="map-outline"
            title={t('zone.edit')}
            onPress={() => navigation.navigate('EditProjectZone', { projectId })}
          />
        )}
        <IconRow
          icon="eye-outline"
          title={t('tools.status')}
          subtitle={t(`statuses.${status}`)}
          onPress={openStatusOptions}
        />
      </RowGroup>
    </Section>
  );
}
