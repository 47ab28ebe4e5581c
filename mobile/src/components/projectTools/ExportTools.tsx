import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useContributionExport } from '../../hooks/exports/useContributionExport';
import { usePatternExport } from '../../hooks/traces/usePatternExport';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function ExportTools({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'traces']);
  const [openExportMenu, isExporting] = useContributionExport(project);
  const exportPatterns = usePatternExport(project);

  return (
    <Section title={t('tools.exports')}>
      <RowGroup>
        <IconRow
          icon="download-outline"
          title={t('tools.exportContributions')}
          subtitle={isExporting ? t('tools.exporting') : undefined}
          onPress={openExportMenu}
        />
        <IconRow
          icon="footsteps-outline"
          title={t('traces:patterns.export')}
          onPress={exportPatterns}
        />
      </RowGroup>
    </Section>
  );
}
