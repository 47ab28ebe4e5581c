import { StyleSheet } from 'react-native';

import { Field } from './Field';
import type { FieldProps } from './Field';
import { TextBox } from './TextBox';
import type { TextBoxProps } from './TextBox';

export interface TextFieldProps extends FieldProps, Omit<TextBoxProps, 'maxLength'> {
  /**
   * Shows a counter in code points, as the schemas count. The input itself is not limited, since
   * `maxLength` counts UTF-16 units and silently cuts pasted text.
   */
  characterLimit?: number;
}

export function TextField({
  label,
  annotation,
  hint,
  error,
  characterLimit,
  style,
  ...textBoxProps
}: TextFieldProps) {
  const characterCount = [...(textBoxProps.value ?? '').trim()].length;
  const hasCounter = characterLimit !== undefined && characterCount > 0;

  return (
    <Field
      label={label}
      annotation={hasCounter ? `${characterCount}/${characterLimit}` : annotation}
      hint={hint}
      error={error}
    >
      <TextBox
        aria-label={label}
        isInvalid={!!error}
        style={[textBoxProps.multiline && styles.multiline, style]}
        {...textBoxProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
