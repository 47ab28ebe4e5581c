import { useTranslation } from 'react-i18next';

import type { Option } from '../common/option';
import { useSheets } from '../sheets/SheetProvider';
import { Field } from './Field';
import type { FieldProps } from './Field';
import { ValueButton } from './ValueButton';

interface SelectFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const { showOptions } = useSheets();
  const selectedOption = options.find(option => option.value === value);

  return (
    <Field {...fieldProps}>
      <ValueButton
        label={fieldProps.label}
        valueText={selectedOption?.label ?? t('actions.select')}
        icon="chevron-down"
        isPlaceholder={!selectedOption}
        isInvalid={!!fieldProps.error}
        onPress={() => showOptions({ title: fieldProps.label, options, value, onChange })}
      />
    </Field>
  );
}
