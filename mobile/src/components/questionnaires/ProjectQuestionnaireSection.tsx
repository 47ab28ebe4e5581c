import type { Project } from '@nabura/domain/projects';
import { getQuestionnaireStatus } from '@nabura/domain/questionnaires';
import type { Questionnaire, QuestionnaireStatus } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import { useOutboxItems } from '../../hooks/useOutbox';
import { questionnaireKind } from '../../store/outbox/questionnaireKinds';
import {
  useListJoinedQuestionnairesQuery,
  useListProjectQuestionnairesQuery,
} from '../../store/questionnairesApi';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { DeliveryStatus } from '../states/DeliveryStatus';
import { getQuestionnaireIcon } from './appearances';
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
  const unsentItems = useOutboxItems(questionnaireKind)
    .filter(item => item.payload.input.projectId === project.id)
    .filter(item => !questionnaires.some(({ id }) => id === item.id));

  if (questionnaires.length + unsentItems.length === 0) {
    return null;
  }

  return (
    <Section title={t('sectionTitle')}>
      {unsentItems.map(item => (
        <ListCard
          key={item.id}
          title={item.payload.input.title}
          subtitle={t('facts.questionCount', { count: item.payload.input.questions.length })}
          leading={<IconTile icon={getQuestionnaireIcon(item.payload.input)} tone="neutral" />}
        >
          <DeliveryStatus item={item} />
        </ListCard>
      ))}
      {questionnaires.map(questionnaire => (
        <QuestionnaireCard key={questionnaire.id} questionnaire={questionnaire} />
      ))}
    </Section>
  );
}
