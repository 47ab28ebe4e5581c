import { isQuestionnaireLocked } from '@nabura/domain/questionnaires';
import type { Questionnaire, QuestionnaireInput } from '@nabura/domain/questionnaires';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { BuilderForm } from '../../components/questionnaireBuilder/BuilderForm';
import { QueryView } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import { useOutboxHold, useOutboxItem, useEnqueue } from '../../hooks/useOutbox';
import { useSubmitToOutbox } from '../../hooks/useSubmitToOutbox';
import type { ScreenProps } from '../../navigation/routeTypes';
import { questionnaireKind } from '../../store/outbox/questionnaireKinds';
import { useUpdateQuestionnaireMutation } from '../../store/questionnairesApi';

/** `original` supplies the title and the questions of a copy. */
function NewQuestionnaireForm({
  projectId,
  original,
}: {
  projectId: string;
  original?: Questionnaire;
}) {
  const { t } = useTranslation('questionnaires');
  const { clock, random } = usePlatform();
  const { showToast } = useToast();
  const submitEntry = useSubmitToOutbox(questionnaireKind);

  const [initialValues] = useState<QuestionnaireInput>(() => ({
    id: random.createUuid(),
    projectId,
    title: original?.title ?? '',
    isSurvey: original?.isSurvey ?? false,
    questions: original?.questions ?? [],
    opensAt: startOfMinute(clock.getTimeMs()).toISOString(),
    closesAt: null,
  }));

  async function createQuestionnaire(input: QuestionnaireInput) {
    const entry = { id: input.id, title: input.title, payload: { input, isRevision: false } };
    if ((await submitEntry(entry)) === 'sent') {
      showToast(t('builder.saved'));
    }
  }

  return (
    <BuilderForm
      draftId={`new:${original?.id ?? projectId}`}
      initialValues={initialValues}
      onSave={createQuestionnaire}
    />
  );
}

function UnsentQuestionnaireForm({ initialValues }: { initialValues: QuestionnaireInput }) {
  const { id } = initialValues;
  const enqueueEntry = useEnqueue(questionnaireKind);
  useOutboxHold(id);

  return (
    <BuilderForm
      draftId={id}
      initialValues={initialValues}
      onSave={input =>
        enqueueEntry({ id, title: input.title, payload: { input, isRevision: true } })
      }
    />
  );
}

function StoredQuestionnaireForm({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('questionnaires');
  const { showToast } = useToast();
  const [updateQuestionnaire] = useUpdateQuestionnaireMutation();
  const isLocked = isQuestionnaireLocked(questionnaire);

  async function saveChanges(input: QuestionnaireInput) {
    const { id, title, closesAt } = input;
    await updateQuestionnaire(isLocked ? { id, title, closesAt } : input).unwrap();
    showToast(t('builder.saved'));
  }

  return (
    <BuilderForm
      draftId={questionnaire.id}
      initialValues={questionnaire}
      isLocked={isLocked}
      onSave={saveChanges}
    />
  );
}

function ExistingQuestionnaireForm({ id, isCopy }: { id: string; isCopy: boolean }) {
  const query = useQuestionnaire(id);

  return (
    <QueryView query={query}>
      {questionnaire =>
        isCopy ? (
          <NewQuestionnaireForm projectId={questionnaire.projectId} original={questionnaire} />
        ) : (
          <StoredQuestionnaireForm questionnaire={questionnaire} />
        )
      }
    </QueryView>
  );
}

export function QuestionnaireBuilderScreen({ route }: ScreenProps<'QuestionnaireBuilder'>) {
  const { projectId, questionnaireId, isCopy = false } = route.params;
  const { t } = useTranslation('questionnaires');
  const unsentItem = useOutboxItem(questionnaireKind, questionnaireId);

  function renderForm() {
    if (unsentItem) {
      return <UnsentQuestionnaireForm initialValues={unsentItem.payload.input} />;
    }
    if (questionnaireId) {
      return <ExistingQuestionnaireForm id={questionnaireId} isCopy={isCopy} />;
    }
    return <NewQuestionnaireForm projectId={projectId} />;
  }

  return (
    <Screen>
      <ScreenHeader
        isModal
        title={t(questionnaireId && !isCopy ? 'builder.editTitle' : 'builder.newTitle')}
      />
      {renderForm()}
    </Screen>
  );
}
