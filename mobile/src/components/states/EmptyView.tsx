import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Tone } from '../../styles/palettes';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { PillButton } from '../common/PillButton';
import type { LabelledAction } from '../common/TextLink';
import { RoundDrawing } from '../drawings/RoundDrawing';

interface EmptyViewProps extends PropsWithChildren {
  title: string;
  message: string;
  /** Shown as an emblem on the drawing. */
  icon?: IconName;
  tone?: Tone;
  action?: LabelledAction;
}

/** A drawing, one sentence and the next action. Also used for errors and confirmations. */
export function EmptyView({ title, message, icon, tone, action, children }: EmptyViewProps) {
  const isLargeText = useIsLargeText();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={[styles.view, (isLargeText || isNarrowScreen) && styles.compact]}>
      <RoundDrawing icon={icon} tone={tone} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      {action && <PillButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xl,
  },
  compact: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
