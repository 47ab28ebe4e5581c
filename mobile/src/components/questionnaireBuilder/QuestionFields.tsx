import { isChoiceKind, PROMPT_MAX_LENGTH, SCALE_LABEL_MAX_LENGTH } from '@nabura/domain/questions';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuestionValues } from '../../hooks/questionnaires/useBuilderForm';
import { SwitchRow } from '../forms/SwitchRow';
import { TextField } from '../forms/TextField';
import { OptionListEditor } from './OptionListEditor';

const SCALE_LABEL_NAMES = ['minLabel', 'maxLabel'] as const;

interface QuestionFieldsProps {
  question: QuestionValues;
  errors: FieldErrors<QuestionValues> | undefined;
  onChange: (changes: Partial<QuestionValues>) => void;
}

export function QuestionFields({ question, errors, onChange }: QuestionFieldsProps) {
  const { t } = useTranslation(['questionnaires', 'common']);

  return (
    <>
      <TextField
        label={t('builder.prompt')}
        value={question.prompt}
        onChangeText={prompt => onChange({ prompt })}
        characterLimit={PROMPT_MAX_LENGTH}
        error={errors?.prompt?.message}
      />
      {isChoiceKind(question.kind) && (
        <>
          <OptionListEditor
            options={question.options ?? []}
            getError={index => errors?.options?.[index]?.message}
            onChange={options => onChange({ options })}
          />
          <SwitchRow
            label={t('builder.allowsSeveral')}
            value={question.kind === 'multi'}
            onChange={isMulti => onChange({ kind: isMulti ? 'multi' : 'single' })}
          />
        </>
      )}
      {question.kind === 'scale' &&
        SCALE_LABEL_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`builder.${name}`)}
            annotation={t('common:optional')}
            value={question[name] ?? ''}
            onChangeText={label => onChange({ [name]: label })}
            characterLimit={SCALE_LABEL_MAX_LENGTH}
            error={errors?.[name]?.message}
          />
        ))}
      <SwitchRow
        label={t('form.required')}
        value={!!question.required}
        onChange={required => onChange({ required })}
      />
    </>
  );
}
