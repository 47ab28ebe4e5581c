import { canModerateProject } from '@nabura/domain/permissions';
import { useTranslation } from 'react-i18next';

import { useSharePatterns } from '../../hooks/traces/usePatternExport';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { IconButton } from '../common/IconButton';
import { useSheets } from '../sheets/SheetProvider';

/** Lets an organiser choose one of their projects to export. Others see nothing. */
export function PatternExportButton() {
  const { t } = useTranslation('traces');
  const { showMenu } = useSheets();
  const sharePatterns = useSharePatterns();
  const projects = useJoinedProjects()?.filter(canModerateProject) ?? [];

  function showProjectMenu() {
    showMenu({
      title: t('patterns.export'),
      actions: projects.map(project => ({
        icon: 'map-outline',
        label: project.title,
        description: t('patterns.exportHint'),
        onPress: () => sharePatterns(project.id),
      })),
    });
  }

  if (projects.length === 0) {
    return null;
  }
  return (
    <IconButton
      variant="plain"
      icon="download-outline"
      label={t('patterns.export')}
      onPress={showProjectMenu}
    />
  );
}
