import type { Questionnaire } from '@nabura/domain/questionnaires';
import type { Results } from '@nabura/domain/results';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/formatters';
import { PhotoGrid } from '../responses/PhotoGrid';
import { ResultCard } from './ResultCard';

/** The positions and photos of a survey's responses. */
export function SiteResultCard({
  questionnaire,
  results,
}: {
  questionnaire: Questionnaire;
  results: Results;
}) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { responseCount, pins, photoKeys } = results;

  return (
    <ResultCard
      questionnaire={questionnaire}
      title={t('sites')}
      subtitle={joinFacts(
        t('responseCount', { count: responseCount }),
        pins.length < responseCount && t('newestOnMap', { value: pins.length }),
      )}
      pins={pins}
      onSeeAll={() => navigation.navigate('ResponseList', { questionnaireId: questionnaire.id })}
    >
      <PhotoGrid photoKeys={photoKeys} />
    </ResultCard>
  );
}
