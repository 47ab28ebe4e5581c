import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLocalResponses } from '../../hooks/questionnaires/useLocalResponses';
import { useQuestionnaireStatus } from '../../hooks/questionnaires/useQuestionnaire';
import { useQuestionnaireFacts } from '../../hooks/questionnaires/useQuestionnaireFacts';
import { joinFacts } from '../../i18n/formatters';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { getQuestionnaireIcon } from './appearances';

export function QuestionnaireCard({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const status = useQuestionnaireStatus(questionnaire);
  const facts = useQuestionnaireFacts(questionnaire);
  const { id, title, isSurvey, ownResponseCount } = questionnaire;
  const { drafts, unsentItems } = useLocalResponses(id);
  const isAnswered = !isSurvey && ownResponseCount + unsentItems.length > 0;

  function getStateLabel() {
    const draftLabel = drafts.length > 0 && t('states.draft');

    if (isSurvey) {
      return joinFacts(t('states.survey'), draftLabel);
    }
    return isAnswered ? t('states.answered') : draftLabel;
  }

  return (
    <ListCard
      title={title}
      subtitle={joinFacts(getStateLabel(), facts)}
      leading={
        <IconTile
          icon={isAnswered ? 'checkmark-circle-outline' : getQuestionnaireIcon(questionnaire)}
          tone={status === 'open' ? 'brand' : 'neutral'}
        />
      }
      onPress={() => navigation.navigate('Questionnaire', { questionnaireId: id })}
    />
  );
}
