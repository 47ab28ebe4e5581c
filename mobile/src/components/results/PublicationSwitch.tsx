import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUpdateQuestionnaireMutation } from '../../store/questionnairesApi';
import { SurfaceCard } from '../common/SurfaceCard';
import { SwitchRow } from '../forms/SwitchRow';

export function PublicationSwitch({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('results');
  const [updateQuestionnaire, { isError, originalArgs }] = useUpdateQuestionnaireMutation();
  const requestedValue = isError ? undefined : originalArgs?.areResultsPublished;

  const [setPublished] = useAsyncAction((areResultsPublished: boolean) =>
    updateQuestionnaire({ id: questionnaire.id, areResultsPublished }).unwrap(),
  );

  return (
    <SurfaceCard>
      <SwitchRow
        label={t('publication.label')}
        description={t('publication.description')}
        value={requestedValue ?? questionnaire.areResultsPublished}
        onChange={setPublished}
      />
    </SurfaceCard>
  );
}
