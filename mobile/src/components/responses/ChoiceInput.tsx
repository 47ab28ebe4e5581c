import { getAnswerItems } from '@nabura/domain/answers';
import type { Answer } from '@nabura/domain/answers';
import type { Question } from '@nabura/domain/questions';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { ChoiceRow } from '../forms/ChoiceRow';
import { FieldError } from '../forms/FieldError';

export interface SelectionInputProps {
  question: Question;
  answer: Answer | undefined;
  onChange: (answer: Answer) => void;
  error: string | undefined;
}

function toggleOption(options: string[], option: string): string[] {
  return options.includes(option)
    ? options.filter(other => other !== option)
    : [...options, option];
}

export function ChoiceInput({ question, answer, onChange, error }: SelectionInputProps) {
  const isMulti = question.kind === 'multi';
  const checkedOptions = getAnswerItems(answer);

  return (
    <>
      <FieldError message={error} />
      <View
        role={isMulti ? 'group' : 'radiogroup'}
        aria-label={question.prompt}
        style={styles.options}
      >
        {question.options?.map(option => (
          <ChoiceRow
            key={option}
            role={isMulti ? 'checkbox' : 'radio'}
            label={option}
            isChecked={isMulti ? checkedOptions.includes(option) : answer === option}
            onPress={() => onChange(isMulti ? toggleOption(checkedOptions, option) : option)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
