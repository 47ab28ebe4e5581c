import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/common/ToastProvider';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ResponseForm } from '../../components/responses/ResponseForm';
import { useRemoveDraft } from '../../hooks/questionnaires/useResponseDraft';
import type { ScreenProps } from '../../navigation/routeTypes';
import { createEmptyDraft } from '../../store/responseDrafts';

const PREVIEW_ID = 'preview';

/** The form as respondents get it. Its draft is never stored or sent. */
export function QuestionnairePreviewScreen({
  navigation,
  route,
}: ScreenProps<'QuestionnairePreview'>) {
  const { questionnaire } = route.params;
  const { t } = useTranslation('questionnaires');
  const { showError, showToast } = useToast();
  const removeDraft = useRemoveDraft();
  const [draft, updateDraft] = useState(createEmptyDraft(PREVIEW_ID, PREVIEW_ID));

  const releasePhotos = useEffectEvent(() => void removeDraft(draft).catch(showError));
  useEffect(() => () => releasePhotos(), []);

  function finishPreview() {
    showToast(t('builder.previewFinished'));
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader isModal title={questionnaire.title} />
      <ResponseForm
        questionnaire={questionnaire}
        draft={draft}
        updateDraft={updateDraft}
        status="preview"
        onSubmit={finishPreview}
      />
    </Screen>
  );
}
