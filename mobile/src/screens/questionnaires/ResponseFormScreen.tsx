import { isResponseInTime } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureError } from '../../api/failures';
import { IconButton } from '../../components/common/IconButton';
import { useToast } from '../../components/common/ToastProvider';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ResponseForm } from '../../components/responses/ResponseForm';
import { ThankYouView } from '../../components/responses/ThankYouView';
import { QueryView } from '../../components/states/QueryView';
import { usePlatform } from '../../context/PlatformContext';
import { useConfirmDiscard } from '../../hooks/questionnaires/useConfirmDiscard';
import { useQuestionnaire } from '../../hooks/questionnaires/useQuestionnaire';
import { useRemoveDraft, useResponseDraft } from '../../hooks/questionnaires/useResponseDraft';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEnqueue } from '../../hooks/useOutbox';
import { useStoredRecord } from '../../hooks/useStoredRecords';
import type { ScreenProps } from '../../navigation/routeTypes';
import { responseKind } from '../../store/outbox/questionnaireKinds';
import { createResponseEntry, RESPONSE_DRAFT_COLLECTION } from '../../store/responseDrafts';

interface ResponseEditorProps {
  questionnaire: Questionnaire;
  responseId: string;
  onQueued: (options: { shouldStartNext: boolean }) => void;
}

function ResponseEditor({ questionnaire, responseId, onQueued }: ResponseEditorProps) {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const { clock } = usePlatform();
  const enqueueResponse = useEnqueue(responseKind);
  const confirmDiscard = useConfirmDiscard();
  const removeDraft = useRemoveDraft();
  const { draft, updateDraft, isSaved } = useResponseDraft(responseId, questionnaire.id);

  const [submitDraft, isSubmitting] = useAsyncAction(
    async (options: { shouldStartNext: boolean }) => {
      const nowMs = clock.getTimeMs();
      const entry = createResponseEntry(questionnaire, draft, nowMs);
      if (!isResponseInTime(questionnaire, Date.parse(entry.payload.completedAt), nowMs)) {
        throw new FailureError(
          'questionnaire_closed',
          `Questionnaire ${questionnaire.id} is closed`,
        );
      }

      await enqueueResponse(entry);
      await removeDraft(draft);
      onQueued(options);
    },
  );

  const [discardDraft] = useAsyncAction(async () => {
    if (await confirmDiscard()) {
      await removeDraft(draft);
      navigation.goBack();
    }
  });

  return (
    <>
      <ScreenHeader isModal title={questionnaire.title}>
        {isSaved && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('discard.action')}
            onPress={discardDraft}
          />
        )}
      </ScreenHeader>
      <ResponseForm
        questionnaire={questionnaire}
        draft={draft}
        updateDraft={updateDraft}
        status={isSaved ? 'draftSaved' : null}
        isSubmitting={isSubmitting}
        onSubmit={submitDraft}
      />
    </>
  );
}

export function ResponseFormScreen({ navigation, route }: ScreenProps<'ResponseForm'>) {
  const { questionnaireId, responseId } = route.params;
  const { t } = useTranslation('questionnaires');
  const { random } = usePlatform();
  const { showToast } = useToast();
  const query = useQuestionnaire(questionnaireId);
  const [isQueued, setIsQueued] = useState(false);

  // The draft reappears when the server finds that the questions have changed.
  const hasDraft = useStoredRecord(RESPONSE_DRAFT_COLLECTION, responseId) !== undefined;

  function handleSurveyResponseQueued({ shouldStartNext }: { shouldStartNext: boolean }) {
    showToast(t('survey.saved'));
    if (shouldStartNext) {
      navigation.setParams({ responseId: random.createUuid() });
    } else {
      navigation.goBack();
    }
  }

  if (isQueued && !hasDraft) {
    return (
      <Screen>
        <ScreenHeader isModal />
        <ThankYouView responseId={responseId} />
      </Screen>
    );
  }

  return (
    <Screen>
      <QueryView query={query} placeholderHeader={<ScreenHeader isModal />}>
        {questionnaire => (
          <ResponseEditor
            key={responseId}
            questionnaire={questionnaire}
            responseId={responseId}
            onQueued={questionnaire.isSurvey ? handleSurveyResponseQueued : () => setIsQueued(true)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
