import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { useInputStyles } from './inputStyles';

interface ValueButtonProps {
  /** Read by screen readers before `valueText`. */
  label: string;
  valueText: string;
  icon: IconName;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like an input, and opens a picker for its value. */
export function ValueButton({
  label,
  valueText,
  icon,
  isPlaceholder = false,
  isInvalid = false,
  onPress,
  style,
}: ValueButtonProps) {
  const inputStyles = useInputStyles();

  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={onPress}
      style={[inputStyles.box, isInvalid && inputStyles.invalid, style]}
    >
      <AppText color={isPlaceholder ? 'textMuted' : 'text'} style={inputStyles.value}>
        {valueText}
      </AppText>
      <Icon name={icon} size={20} color="textMuted" />
    </Touchable>
  );
}
