import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import type { OptionList } from '../sheets/OptionSheet';
import { useSheets } from '../sheets/SheetProvider';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

/** Shows the active filter or sort order, or `title` while there is none, and opens the options. */
export function FilterButton<Value>({
  icon = 'chevron-down',
  ...optionList
}: OptionList<Value> & { icon?: IconName }) {
  const { title, options, value } = optionList;
  const { showOptions } = useSheets();
  const valueLabel = options.find(option => option.value === value)?.label;
  const isActive = value !== undefined;
  const color = isActive ? 'link' : 'textMuted';

  return (
    <Touchable
      aria-label={`${title}, ${valueLabel}`}
      onPress={() => showOptions(optionList)}
      style={styles.button}
    >
      <AppText variant="label" color={color} style={styles.label}>
        {isActive ? valueLabel : title}
      </AppText>
      <Icon isInline name={icon} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
