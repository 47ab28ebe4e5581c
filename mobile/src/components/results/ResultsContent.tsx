import { canEditProject, canModerateProject } from '@nabura/domain/permissions';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { Results } from '@nabura/domain/results';
import { useTranslation } from 'react-i18next';

import { useExportMenu } from '../../hooks/exports/useExportMenu';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyView } from '../states/EmptyView';
import { PublicationSwitch } from './PublicationSwitch';
import { QuestionResultCard } from './QuestionResultCard';
import { ResultFigures } from './ResultFigures';
import { SiteResultCard } from './SiteResultCard';

interface ResultsContentProps {
  questionnaire: Questionnaire;
  results: Results;
  onRefresh: () => unknown;
}

export function ResultsContent({ questionnaire, results, onRefresh }: ResultsContentProps) {
  const { t } = useTranslation('results');
  const { id, title, projectAccess } = questionnaire;
  const refreshControl = useRefreshControl(onRefresh);
  const [openExportMenu, isExporting] = useExportMenu(
    'responses',
    title,
    `/questionnaires/${id}/export`,
  );
  const hasResponses = results.responseCount > 0;

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {hasResponses && <ResultFigures questionnaire={questionnaire} results={results} />}
        {canEditProject(projectAccess) && <PublicationSwitch questionnaire={questionnaire} />}
        {results.pins.length > 0 && (
          <SiteResultCard questionnaire={questionnaire} results={results} />
        )}
        {hasResponses ? (
          results.questions.map(result => (
            <QuestionResultCard
              key={result.question.id}
              questionnaire={questionnaire}
              result={result}
            />
          ))
        ) : (
          <EmptyView
            icon="bar-chart-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </ScrollContent>
      {hasResponses && canModerateProject(projectAccess) && (
        <Footer>
          <PillButton
            variant="secondary"
            icon="download-outline"
            label={t('export.action')}
            isLoading={isExporting}
            onPress={openExportMenu}
          />
        </Footer>
      )}
    </>
  );
}
