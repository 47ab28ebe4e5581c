import { canReactInProject } from '@nabura/domain/permissions';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { useOpenResponseForm } from '../../hooks/questionnaires/useOpenResponseForm';
import { useQuestionnaireStatus } from '../../hooks/questionnaires/useQuestionnaire';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnsureMembership } from '../../hooks/useEnsureMembership';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Banner } from '../common/Banner';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';
import { ScrollContent } from '../layout/ScrollContent';
import { AnsweringNotes } from './AnsweringNotes';
import { OwnResponseSection } from './OwnResponseSection';
import { QuestionListSection } from './QuestionListSection';
import { QuestionnaireHeading } from './QuestionnaireHeading';
import { ResultsLink } from './ResultsLink';
import { ScheduleBanner } from './ScheduleBanner';
import { UnsentDraftBanner } from './UnsentDraftBanner';

interface QuestionnaireOverviewProps {
  questionnaire: Questionnaire;
  onRefresh: () => unknown;
}

/** What a resident sees before and after answering. */
export function QuestionnaireOverview({ questionnaire, onRefresh }: QuestionnaireOverviewProps) {
  const { t } = useTranslation(['questionnaires', 'errors']);
  const { id, projectId, projectTitle, projectAccess, isSurvey, questions } = questionnaire;
  const status = useQuestionnaireStatus(questionnaire);
  const refreshControl = useRefreshControl(onRefresh);
  const ensureMembership = useEnsureMembership();
  const openResponseForm = useOpenResponseForm(id);
  const {
    drafts: [draft],
    unsentItems: [unsentItem],
  } = useLocalResponses(id);

  const isAnswered = questionnaire.ownResponseCount > 0 || unsentItem !== undefined;
  const canStart =
    status === 'open' && !isSurvey && !isAnswered && canReactInProject(projectAccess);

  const [startAnswering] = useAsyncAction(async () => {
    if (await ensureMembership({ id: projectId, title: projectTitle, role: projectAccess.role })) {
      openResponseForm(draft?.id);
    }
  });

  return (
    <>
      <ScrollContent refreshControl={refreshControl}>
        <QuestionnaireHeading questionnaire={questionnaire} hasDrawing={canStart} />
        <ScheduleBanner questionnaire={questionnaire} />
        {projectAccess.isBanned && <Banner tone="danger" title={t('errors:user_banned')} />}
        {isSurvey && (
          <Banner
            icon="compass-outline"
            title={t('surveyorsOnly.title')}
            message={t('surveyorsOnly.message')}
          />
        )}
        {isAnswered && !unsentItem && status === 'open' && (
          <Banner
            icon="checkmark-circle-outline"
            title={t('answered.title')}
            message={t('answered.message')}
          />
        )}
        {draft && !canStart && <UnsentDraftBanner draft={draft} />}
        <ResultsLink questionnaire={questionnaire} />
        {canStart && <AnsweringNotes />}
        {isAnswered && <OwnResponseSection questionnaire={questionnaire} unsentItem={unsentItem} />}
        {!isAnswered && !canStart && <QuestionListSection questions={questions} />}
      </ScrollContent>
      {canStart && (
        <Footer>
          <PillButton
            label={t(draft ? 'intro.continue' : 'intro.start')}
            onPress={startAnswering}
          />
        </Footer>
      )}
    </>
  );
}
