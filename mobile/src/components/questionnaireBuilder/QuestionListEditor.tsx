import { isChoiceKind, MAX_QUESTION_COUNT, QUESTION_KINDS } from '@nabura/domain/questions';
import type { QuestionKind } from '@nabura/domain/questions';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../context/PlatformContext';
import type { BuilderControl, QuestionValues } from '../../hooks/questionnaires/useBuilderForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../common/AppText';
import { PillButton } from '../common/PillButton';
import { Section } from '../common/Section';
import { FieldError } from '../forms/FieldError';
import { QUESTION_KIND_ICONS } from '../questionnaires/appearances';
import { useSheets } from '../sheets/SheetProvider';
import { insertItem, removeItem, replaceItem } from './listEdits';
import { QuestionCard } from './QuestionCard';
import { QuestionFields } from './QuestionFields';
import { QuestionToolbar } from './QuestionToolbar';

interface QuestionListEditorProps {
  control: BuilderControl;
  expandedId: string | null;
  onExpand: (questionId: string | null) => void;
}

export function QuestionListEditor({ control, expandedId, onExpand }: QuestionListEditorProps) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const { random } = usePlatform();
  const { askConfirmation, showMenu } = useSheets();
  const { field, formState } = useController({ control, name: 'questions' });
  const { value: questions, onChange: setQuestions } = field;
  const errors = formState.errors.questions;
  const isFull = questions.length >= MAX_QUESTION_COUNT;

  function insertQuestion(index: number, fields: Omit<QuestionValues, 'id'>) {
    const id = random.createUuid();
    setQuestions(insertItem(questions, index, { ...fields, id }));
    onExpand(id);
  }

  function appendQuestion(kind: QuestionKind) {
    const options = isChoiceKind(kind) ? ['', ''] : null;
    insertQuestion(questions.length, { kind, prompt: '', options, required: false });
  }

  function openKindMenu() {
    showMenu({
      title: t('builder.addQuestion'),
      actions: QUESTION_KINDS.map(kind => ({
        icon: QUESTION_KIND_ICONS[kind],
        label: t(`kinds.${kind}.label`),
        onPress: () => appendQuestion(kind),
      })),
    });
  }

  const [removeQuestion] = useAsyncAction(
    async ({ prompt, options }: QuestionValues, index: number) => {
      const hasText = prompt !== '' || options?.some(option => option !== '');
      const confirmation = {
        title: t('builder.removalTitle'),
        message: t('builder.removalMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      };
      if (!hasText || (await askConfirmation(confirmation))) {
        setQuestions(removeItem(questions, index));
      }
    },
  );

  return (
    <Section title={t('questions')}>
      {questions.length === 0 && <AppText color="textMuted">{t('builder.empty')}</AppText>}
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          questionNumber={index + 1}
          isExpanded={question.id === expandedId}
          isInvalid={!!errors?.[index]}
          onToggle={() => onExpand(question.id === expandedId ? null : question.id)}
        >
          <QuestionFields
            question={question}
            errors={errors?.[index]}
            onChange={changes =>
              setQuestions(replaceItem(questions, index, { ...question, ...changes }))
            }
          />
          <QuestionToolbar
            index={index}
            questionCount={questions.length}
            onMove={newIndex =>
              setQuestions(insertItem(removeItem(questions, index), newIndex, question))
            }
            onDuplicate={() => insertQuestion(index + 1, question)}
            onRemove={() => removeQuestion(question, index)}
          />
        </QuestionCard>
      ))}
      <FieldError message={errors?.message} />
      <PillButton
        variant="secondary"
        icon="add"
        label={t('builder.addQuestion')}
        isDisabled={isFull}
        onPress={openKindMenu}
      />
    </Section>
  );
}
