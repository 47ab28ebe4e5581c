import type { Question } from '@nabura/domain/questions';
import { useTranslation } from 'react-i18next';

import { joinFacts } from '../../i18n/formatters';
import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { Section } from '../common/Section';
import { QUESTION_KIND_ICONS } from './appearances';

export function QuestionListSection({ questions }: { questions: Question[] }) {
  const { t } = useTranslation('questionnaires');

  return (
    <Section title={t('questions')}>
      {questions.map(({ id, kind, prompt, options }) => (
        <ListCard
          key={id}
          title={prompt}
          subtitle={options?.length ? joinFacts(...options) : t(`kinds.${kind}.label`)}
          leading={<IconTile icon={QUESTION_KIND_ICONS[kind]} tone="neutral" />}
        />
      ))}
    </Section>
  );
}
