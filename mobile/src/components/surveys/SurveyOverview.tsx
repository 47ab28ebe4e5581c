import { canAnswerQuestionnaire } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { useOpenResponseForm } from '../../hooks/questionnaires/useOpenResponseForm';
import { useQuestionnaireStatus } from '../../hooks/questionnaires/useQuestionnaire';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useListOwnResponsePinsQuery } from '../../store/responsesApi';
import { PillButton } from '../common/PillButton';
import { Footer } from '../layout/Footer';
import { ListOrMap } from '../responses/ListOrMap';
import { SurveyMap } from './SurveyMap';
import { SurveyResponseList } from './SurveyResponseList';

/** A surveyor's own responses, and the start of the next one. */
export function SurveyOverview({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('questionnaires');
  const openResponseForm = useOpenResponseForm(questionnaire.id);
  const bottomInset = useBottomInset();
  const canRespond =
    useQuestionnaireStatus(questionnaire) === 'open' && canAnswerQuestionnaire(questionnaire);

  // Fetched before the map is opened, so that the pins are on the device when the signal is gone.
  const { currentData: sentPins } = useListOwnResponsePinsQuery(questionnaire.id);

  return (
    <>
      <ListOrMap
        list={<SurveyResponseList questionnaire={questionnaire} />}
        map={
          <SurveyMap
            questionnaire={questionnaire}
            sentPins={sentPins}
            bottomInset={canRespond ? 0 : bottomInset}
          />
        }
      />
      {canRespond && (
        <Footer>
          <PillButton
            icon="add"
            label={t('survey.newResponse')}
            onPress={() => openResponseForm()}
          />
        </Footer>
      )}
    </>
  );
}
