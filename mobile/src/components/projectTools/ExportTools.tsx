import type { Project } from '@nabura/domain/projects';
import { useTranslation } from 'react-i18next';

import { useContributionExport } from '../../hooks/exports/useContributionExport';
import { usePatternExport } from '../../hooks/traces/usePatternExport';
import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useNavigation } from '@react-navigation/native';
import { useListProjectQuestionnairesQuery } from '../../store/questionnairesApi';

export function ExportTools({ project }: { project: Project }) {
  const { t } = useTranslation(['projects', 'results', 'traces']);
  const navigation = useNavigation();
  const { currentData: questionnaires = [] } = useListProjectQuestionnairesQuery(project.id);
  const [openExportMenu, isExporting] = useContributionExport(project);
  const exportPatterns = usePatternExport(project);

  return (
    <Section title={t('tools.exports')}>
      <RowGroup>
        {questionnaires.map(({ id, title, responseCount }) => (
          <IconRow
            key={id}
            icon="bar-chart-outline"
            title={title}
            subtitle={t('results:responseCount', { count: responseCount })}
            onPress={() => navigation.navigate('Results', { questionnaireId: id })}
          />
        ))}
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
