import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '@nabura/domain/questions';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../common/IconButton';
import { TextLink } from '../common/TextLink';
import { Field } from '../forms/Field';
import { FieldError } from '../forms/FieldError';
import { TextBox } from '../forms/TextBox';
import { removeItem, replaceItem } from './listEdits';

interface OptionListEditorProps {
  options: string[];
  getError: (index: number) => string | undefined;
  onChange: (options: string[]) => void;
}

export function OptionListEditor({ options, getError, onChange }: OptionListEditorProps) {
  const { t } = useTranslation('questionnaires');
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const canRemove = options.length > MIN_OPTION_COUNT;

  function addOption() {
    setAddedIndex(options.length);
    onChange([...options, '']);
  }

  return (
    <Field label={t('builder.options')}>
      {options.map((option, index) => (
        <Fragment key={index}>
          <TextBox
            aria-label={t('builder.option', { number: index + 1 })}
            placeholder={t('builder.option', { number: index + 1 })}
            value={option}
            onChangeText={text => onChange(replaceItem(options, index, text))}
            autoFocus={index === addedIndex}
            isInvalid={!!getError(index)}
            boxStyle={canRemove && styles.boxWithButton}
            trailing={
              canRemove && (
                <IconButton
                  icon="close"
                  label={t('builder.removeOption', { number: index + 1 })}
                  onPress={() => onChange(removeItem(options, index))}
                />
              )
            }
          />
          <FieldError message={getError(index)} />
        </Fragment>
      ))}
      {options.length < MAX_OPTION_COUNT && (
        <TextLink label={t('builder.addOption')} onPress={addOption} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  boxWithButton: { paddingRight: 2 },
});
