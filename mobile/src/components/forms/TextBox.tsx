import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { TextInput, View } from 'react-native';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import { createStyleHook, useTheme } from '../../styles/theme';
import { spacing, typography } from '../../styles/tokens';
import { Icon } from '../common/Icon';
import type { IconName } from '../common/Icon';
import { useInputStyles } from './inputStyles';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  isInvalid?: boolean;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input without a visible label. Forms use `TextField`. */
export function TextBox({
  icon,
  trailing,
  isInvalid = false,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        isInvalid && inputStyles.invalid,
        boxStyle,
      ]}
    >
      {icon && <Icon name={icon} size={20} color="textMuted" />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.link}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        style={[styles.input, style]}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
