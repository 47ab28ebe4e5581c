import { useTranslation } from 'react-i18next';

import { hasFailureCode } from '../../api/failures';
import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { useOpenSurveys } from '../../hooks/questionnaires/useOpenSurveys';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import { useStoredRecords } from '../../hooks/useStoredRecords';
import { RESPONSE_DRAFT_COLLECTION } from '../../store/responseDrafts';
import { Section } from '../common/Section';
import { QuestionnaireCard } from './QuestionnaireCard';
import { UnsentDraftBanner } from './UnsentDraftBanner';

function QuestionnaireDrafts({ questionnaireId }: { questionnaireId: string }) {
  const { t } = useTranslation('questionnaires');
  const { currentData, error } = useQuestionnaire(questionnaireId);
  const { drafts } = useLocalResponses(questionnaireId);
  const isUnavailable = hasFailureCode(error, 'not_found');

  if (currentData && !isUnavailable) {
    return <QuestionnaireCard questionnaire={currentData} />;
  }

  // A project that is unpublished for a while also gives `not_found`, so only the user discards.
  const message = isUnavailable ? t('discard.unavailable') : undefined;
  return drafts.map(draft => <UnsentDraftBanner key={draft.id} draft={draft} message={message} />);
}

/** The user's open surveys, and every other questionnaire for which the device holds a draft. */
export function OwnQuestionnaireSections() {
  const { t } = useTranslation('questionnaires');
  const surveys = useOpenSurveys();
  const drafts = useStoredRecords(RESPONSE_DRAFT_COLLECTION);
  const draftedIds = [...new Set(drafts.map(draft => draft.questionnaireId))];
  const otherIds = draftedIds.filter(id => !surveys.some(survey => survey.id === id));

  return (
    <>
      {surveys.length > 0 && (
        <Section title={t('own.surveys')}>
          {surveys.map(survey => (
            <QuestionnaireCard key={survey.id} questionnaire={survey} />
          ))}
        </Section>
      )}
      {otherIds.length > 0 && (
        <Section title={t('own.drafts')}>
          {otherIds.map(id => (
            <QuestionnaireDrafts key={id} questionnaireId={id} />
          ))}
        </Section>
      )}
    </>
  );
}
