import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionValues } from '../../hooks/questionnaires/useBuilderForm';
import { joinFacts } from '../../i18n/formatters';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { Touchable } from '../common/Touchable';
import { FieldError } from '../forms/FieldError';
import { QUESTION_KIND_ICONS } from '../questionnaires/appearances';

interface QuestionCardProps extends PropsWithChildren {
  question: QuestionValues;
  questionNumber: number;
  isExpanded: boolean;
  isInvalid: boolean;
  onToggle: () => void;
}

/** A question's summary, which expands to show `children`. */
export function QuestionCard({
  question,
  questionNumber,
  isExpanded,
  isInvalid,
  onToggle,
  children,
}: QuestionCardProps) {
  const { t } = useTranslation('questionnaires');
  const { kind, prompt, required } = question;
  const showsPrompt = !isExpanded && prompt.trim() !== '';

  return (
    <SurfaceCard>
      <Touchable aria-expanded={isExpanded} onPress={onToggle}>
        <ListRow
          title={
            showsPrompt
              ? `${questionNumber}. ${prompt}`
              : t('builder.questionNumber', { number: questionNumber })
          }
          subtitle={joinFacts(t(`kinds.${kind}.label`), required && t('form.required'))}
          leading={<IconTile icon={QUESTION_KIND_ICONS[kind]} />}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
          }
        />
      </Touchable>
      {isExpanded && children}
      {!isExpanded && isInvalid && <FieldError message={t('builder.errors.question')} />}
    </SurfaceCard>
  );
}
