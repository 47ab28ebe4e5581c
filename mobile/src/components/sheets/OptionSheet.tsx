import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import type { Option } from '../common/option';
import { ChoiceRow } from '../forms/ChoiceRow';
import { Sheet } from './Sheet';

export interface OptionList<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionList<Value> & { onClose: () => void }) {
  function selectOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} onDismiss={onClose}>
      <View role="radiogroup" collapsable={false} aria-label={title} style={styles.options}>
        {options.map(option => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
