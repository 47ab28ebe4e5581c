import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { TextLink } from './TextLink';
import type { LabelledAction } from './TextLink';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: LabelledAction;
}

export function Section({ title, action, children }: SectionProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.section}>
      <View style={isLargeText ? styles.wrappingHeading : styles.heading}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {action && <TextLink {...action} style={!isLargeText && styles.action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { alignItems: 'flex-end', marginVertical: -spacing.md },
});
