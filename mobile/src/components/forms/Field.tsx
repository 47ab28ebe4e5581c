import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  /** A counter or "Optional", opposite the label. */
  annotation?: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any input. */
export function Field({ label, annotation, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {!!annotation && (
          <AppText variant="secondary" color="textMuted">
            {annotation}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
      {!!hint && (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
