import { canReadTotals } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';

export function ResultsLink({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();

  if (!canReadTotals(questionnaire)) {
    return null;
  }

  return (
    <ListCard
      title={t('title')}
      subtitle={t('responseCount', { count: questionnaire.responseCount })}
      leading={<IconTile icon="bar-chart-outline" />}
      onPress={() => navigation.navigate('Results', { questionnaireId: questionnaire.id })}
    />
  );
}
