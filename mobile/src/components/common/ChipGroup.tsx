import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { Chip } from './Chip';
import type { Option } from './option';

interface ChipGroupProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` spans the screen's width and brings its own side margins. */
  layout?: 'scroll' | 'wrap';
  isFloating?: boolean;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
  isFloating,
}: ChipGroupProps<Value>) {
  const chips = (
    <View
      role="radiogroup"
      collapsable={false}
      aria-label={label}
      style={[styles.group, styles[layout]]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isFloating={isFloating}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (layout === 'wrap') {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  scroll: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  scrollView: { flexGrow: 0, flexShrink: 0 },
});
