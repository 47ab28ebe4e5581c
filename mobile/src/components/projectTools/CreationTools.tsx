import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconRow } from '../common/IconRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function CreationTools({ projectId }: { projectId: string }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();

  return (
    <Section title={t('tools.activities')}>
      <RowGroup>
        <IconRow
          icon="clipboard-outline"
          title={t('tools.createQuestionnaire')}
          onPress={() => navigation.navigate('QuestionnaireBuilder', { projectId })}
        />
        <IconRow
          icon="trophy-outline"
          tone="challenge"
          title={t('tools.createChallenge')}
          onPress={() => navigation.navigate('ChallengeForm', { projectId })}
        />
        <IconRow
          icon="calendar-outline"
          tone="event"
          title={t('tools.createEvent')}
          onPress={() => navigation.navigate('EventForm', { projectId })}
        />
      </RowGroup>
    </Section>
  );
}
