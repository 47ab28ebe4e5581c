import { createStyleHook } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';

/** The box that text inputs, select fields and date fields share. */
export const useInputStyles = createStyleHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.link, boxShadow: `0 0 0 1px ${colors.link}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  value: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
}));
