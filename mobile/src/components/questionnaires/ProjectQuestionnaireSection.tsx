import type { Project } from '@nabura/domain/projects';
import { getQuestionnaireStatus } from '@nabura/domain/questionnaires';
import type { Questionnaire, QuestionnaireStatus } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useUnsentCards } from '../../hooks/activities/useUnsentCards';
import { questionnaireKind } from '../../store/outbox/questionnaireKinds';
import {
  useListJoinedQuestionnairesQuery,
  useListProjectQuestionnairesQuery,
} from '../../store/questionnairesApi';
import { Section } from '../common/Section';
import { QuestionnaireCard } from './QuestionnaireCard';

const STATUS_ORDER: QuestionnaireStatus[] = ['open', 'scheduled', 'closed'];

/** Includes the joined questionnaires, so that a project that was never opened has them offline. */
function useProjectQuestionnaires(projectId: string): Questionnaire[] {
  const nowMs = usePlatform().clock.getTimeMs();
  const { currentData: projectItems = [] } = useListProjectQuestionnairesQuery(projectId);
  const { data: joinedItems = [] } = useListJoinedQuestionnairesQuery();

  const itemsById = new Map([...projectItems, ...joinedItems].map(item => [item.id, item]));
  const getRank = (item: Questionnaire) =>
    STATUS_ORDER.indexOf(getQuestionnaireStatus(item, nowMs));

  return [...itemsById.values()]
    .filter(item => item.projectId === projectId)
    .sort((first, second) => getRank(first) - getRank(second));
}

export function ProjectQuestionnaireSection({ project }: { project: Project }) {
  const { t } = useTranslation('questionnaires');
  const questionnaires = useProjectQuestionnaires(project.id);
  const unsentCards = useUnsentCards(questionnaireKind, project.id);

  if (questionnaires.length + unsentCards.length === 0) {
    return null;
  }

  return (
    <Section title={t('sectionTitle')}>
      {unsentCards}
      {questionnaires.map(questionnaire => (
        <QuestionnaireCard key={questionnaire.id} questionnaire={questionnaire} />
      ))}
    </Section>
  );
}
